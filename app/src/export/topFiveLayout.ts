import { computeRadarLayout, type Category, type RadarLayout } from '@rankshape/core';
import { describeScoreDetails } from '../translations/descriptions';
import { CARD_BODY_WIDTH, CARD_FRAME } from './cardFrameLayout';
import type { ExportEntry } from './exportResults';
import { equalizeFontSizes, fitName, fitText, type FittedName, type SizedText } from './fitText';

export const TOP_ENTRY_COUNT = 5;
export const RANKING_ROW = { height: 46, nameWidth: 316 };
export const LEGEND = { numberWidth: 26, nameWidth: 224, maxRowHeight: 40 };

const NAME_CONSTRAINTS = {
  maxWidth: RANKING_ROW.nameWidth,
  maxHeight: RANKING_ROW.height - 4,
  maxFontSize: 21,
};
const MIN_SHARED_NAME_FONT_SIZE = 17;
const MAX_LEGEND_FONT_SIZE = 15;
const MIN_SHARED_LEGEND_FONT_SIZE = 12;
/** In order of preference. */
const AXIS_FONT_SIZES = [17, 15, 13];
const AXIS_NUMBER_FONT_SIZE = 13;

interface ChartLayout {
  radar: RadarLayout;
  /** One item per axis when the axes are numbered, and otherwise null. */
  legend: { names: SizedText[]; rowHeight: number } | null;
}

export interface TopFiveLayout extends ChartLayout {
  categories: Category[];
  /** The chart shows the first row's entry. */
  rows: (FittedName & { entry: ExportEntry })[];
}

function computeNumberedChartLayout(axisNames: string[], maxHeight: number): ChartLayout {
  const width = CARD_BODY_WIDTH - LEGEND.numberWidth - LEGEND.nameWidth - CARD_FRAME.gap;
  const axisNumbers = axisNames.map((_, axisIndex) => String(axisIndex + 1));
  const rowHeight = Math.min(LEGEND.maxRowHeight, Math.floor(maxHeight / axisNames.length));
  const constraints = { maxWidth: LEGEND.nameWidth, maxHeight: rowHeight, maxFontSize: MAX_LEGEND_FONT_SIZE };
  const names = axisNames.map((name) => fitText(name, constraints));
  return {
    radar: computeRadarLayout(axisNumbers, { width, maxHeight, fontSize: AXIS_NUMBER_FONT_SIZE }),
    legend: { names: equalizeFontSizes(names, MIN_SHARED_LEGEND_FONT_SIZE), rowHeight },
  };
}

function computeChartLayout(categories: Category[], maxHeight: number): ChartLayout {
  const axisNames = categories.map((category) => category.name);
  for (const fontSize of AXIS_FONT_SIZES) {
    const radar = computeRadarLayout(axisNames, { width: CARD_BODY_WIDTH, maxHeight, fontSize });
    if (!radar.isNumbered) return { radar, legend: null };
  }
  return computeNumberedChartLayout(axisNames, maxHeight);
}

/** The chart takes the height that the rows leave, so it grows when `ratedEntries` has fewer than five items. */
export function computeTopFiveLayout(
  categories: Category[],
  ratedEntries: ExportEntry[],
  bodyHeight: number,
): TopFiveLayout {
  const rows = ratedEntries.slice(0, TOP_ENTRY_COUNT).map((entry) => {
    const detail = describeScoreDetails(entry, categories.length);
    return { ...fitName(entry.participant.name, detail, NAME_CONSTRAINTS), entry };
  });
  return {
    ...computeChartLayout(categories, bodyHeight - rows.length * RANKING_ROW.height - CARD_FRAME.gap),
    categories,
    rows: equalizeFontSizes(rows, MIN_SHARED_NAME_FONT_SIZE),
  };
}
