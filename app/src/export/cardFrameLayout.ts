import { joinDetails } from '../translations/descriptions';
import type { ExportResults } from './exportResults';
import { fitText, type SizedText } from './fitText';

export const CARD_IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

/**
 * A card is laid out at this size on every device, and then scaled. One unit is two pixels of the image, so at a
 * pixel ratio of 2 or more, rasterized text and charts are never enlarged.
 */
export const CARD_FRAME = { width: 540, height: 675, padding: 26, gap: 12, titleGap: 3, footerHeight: 24 };
export const CARD_BODY_WIDTH = CARD_FRAME.width - 2 * CARD_FRAME.padding;

export interface CardFrameLayout {
  /** Names the rubric and whose results the card shows. */
  overline: SizedText;
  title: SizedText;
  /** The height that remains between the title and the footer. */
  bodyHeight: number;
}

export function computeCardFrameLayout(results: ExportResults): CardFrameLayout {
  const { height, padding, gap, titleGap, footerHeight } = CARD_FRAME;
  const overline = fitText(joinDetails(results.rubricName, results.sourceLabel).toUpperCase(), {
    maxWidth: CARD_BODY_WIDTH,
    maxHeight: 33,
    maxFontSize: 16,
    widthFactor: 1.06,
  });
  const title = fitText(results.title, {
    maxWidth: CARD_BODY_WIDTH,
    maxHeight: 75,
    maxFontSize: 38,
    widthFactor: 1.02,
  });
  const bodyHeight =
    height - 2 * padding - 2 * gap - footerHeight - overline.height - titleGap - title.height;
  return { overline, title, bodyHeight };
}
