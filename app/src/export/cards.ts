import { joinDetails } from '../translations/descriptions';
import { getText } from '../translations/getText';
import { computeCardFrameLayout, type CardFrameLayout } from './cardFrameLayout';
import { getRatedEntries, type ExportResults } from './exportResults';
import { buildFileName } from './fileName';
import { paginateTierList, type TierPage } from './tierListLayout';
import { computeTopFiveLayout, type TopFiveLayout } from './topFiveLayout';

export const CARD_KINDS = ['topFive', 'tierList'] as const;
export type CardKind = (typeof CARD_KINDS)[number];

/** Everything that one image shows. The preview and the capture render the same value. */
export interface ExportCard {
  frame: CardFrameLayout;
  body: ({ kind: 'topFive' } & TopFiveLayout) | ({ kind: 'tierList' } & TierPage);
  footnote: string;
  fileName: string;
}

function buildTopFiveCard(results: ExportResults, frame: CardFrameLayout): ExportCard {
  const layout = computeTopFiveLayout(results.categories, getRatedEntries(results), frame.bodyHeight);
  const shownCount = layout.rows.length;
  const participantCount = results.entries.length;
  return {
    frame,
    body: { kind: 'topFive', ...layout },
    footnote:
      shownCount < participantCount ? getText('export.card.topOf', { shownCount, participantCount }) : '',
    fileName: buildFileName(results, 'png', getText('export.kinds.topFive')),
  };
}

function buildTierListCards(results: ExportResults, frame: CardFrameLayout): ExportCard[] {
  const pages = paginateTierList(results, frame.bodyHeight);
  const unratedCount = results.entries.length - getRatedEntries(results).length;
  return pages.map((page, pageIndex) => {
    const position =
      pages.length > 1 &&
      getText('export.card.position', { cardNumber: pageIndex + 1, cardCount: pages.length });
    return {
      frame,
      body: { kind: 'tierList', ...page },
      footnote: joinDetails(unratedCount > 0 && getText('export.card.unrated', { unratedCount }), position),
      fileName: buildFileName(results, 'png', joinDetails(getText('export.kinds.tierList'), position)),
    };
  });
}

/** Returns one item per image, and none when no participant is rated. */
export function buildCards(results: ExportResults, kind: CardKind): ExportCard[] {
  if (getRatedEntries(results).length === 0) return [];
  const frame = computeCardFrameLayout(results);
  return kind === 'topFive' ? [buildTopFiveCard(results, frame)] : buildTierListCards(results, frame);
}
