import { TIERS, type Tier } from '@rankshape/core';
import { describePartialRating } from '../translations/descriptions';
import { CARD_BODY_WIDTH } from './cardFrameLayout';
import type { ExportResults } from './exportResults';
import { fitName, LINE_HEIGHT_RATIO, type FittedName } from './fitText';

export const TIER_SECTION = { labelWidth: 64, minHeight: 64, padding: 9, gap: 7, chipGap: 6 };
const LINE_WIDTH = CARD_BODY_WIDTH - TIER_SECTION.labelWidth - 2 * TIER_SECTION.padding;
const MAX_NAME_LINE_COUNT = 2;

export interface ChipSize {
  fontSize: number;
  paddingHorizontal: number;
  paddingVertical: number;
  /** Whether chips stretch to fill every line but a section's last. */
  isJustified: boolean;
}

/** In order of preference. One applies only if it keeps the list on a single page. */
const LARGE_CHIP_SIZES: ChipSize[] = [
  { fontSize: 19, paddingHorizontal: 13, paddingVertical: 9, isJustified: false },
  { fontSize: 16, paddingHorizontal: 10, paddingVertical: 6, isJustified: true },
];
const SMALL_CHIP_SIZE: ChipSize = {
  fontSize: 13,
  paddingHorizontal: 6,
  paddingVertical: 4,
  isJustified: true,
};

interface ChipLine {
  names: FittedName[];
  width: number;
  height: number;
}

/** The part of a tier that is on one page. An empty tier has no lines. */
export interface TierSection {
  tier: Tier;
  lines: ChipLine[];
}

export interface TierPage {
  chipSize: ChipSize;
  sections: TierSection[];
}

function computeStackHeight(heights: number[], gap: number): number {
  return heights.reduce((sum, height) => sum + height, 0) + gap * (heights.length - 1);
}

export function computeSectionHeight({ lines }: TierSection): number {
  const { minHeight, padding, chipGap } = TIER_SECTION;
  const lineHeights = lines.map((line) => line.height);
  return Math.max(minHeight, computeStackHeight(lineHeights, chipGap) + 2 * padding);
}

function buildChipLines({ categories, entries }: ExportResults, tier: Tier, chipSize: ChipSize): ChipLine[] {
  const { fontSize, paddingHorizontal, paddingVertical } = chipSize;
  const constraints = {
    maxWidth: LINE_WIDTH - 2 * paddingHorizontal,
    maxHeight: MAX_NAME_LINE_COUNT * fontSize * LINE_HEIGHT_RATIO,
    maxFontSize: fontSize,
  };
  const lines: ChipLine[] = [];
  for (const { participant, ratedCategoryCount } of entries.filter((entry) => entry.tier === tier)) {
    const detail = describePartialRating(ratedCategoryCount, categories.length) ?? '';
    const name = fitName(participant.name, detail, constraints);
    const width = name.width + 2 * paddingHorizontal;
    const height = name.height + 2 * paddingVertical;
    const line = lines.at(-1);
    if (line && line.width + TIER_SECTION.chipGap + width <= LINE_WIDTH) {
      line.names.push(name);
      line.width += TIER_SECTION.chipGap + width;
    } else {
      lines.push({ names: [name], width, height });
    }
  }
  return lines;
}

/** Returns `sections` followed by `addition`, which extends the last section if their tiers are equal. */
function appendSection(sections: TierSection[], addition: TierSection): TierSection[] {
  const lastSection = sections.at(-1);
  if (lastSection?.tier !== addition.tier) return [...sections, addition];
  return [...sections.slice(0, -1), { ...lastSection, lines: [...lastSection.lines, ...addition.lines] }];
}

function paginateAtChipSize(results: ExportResults, bodyHeight: number, chipSize: ChipSize): TierPage[] {
  const singleLineSections = TIERS.flatMap((tier): TierSection[] => {
    const lines = buildChipLines(results, tier, chipSize);
    return lines.length === 0 ? [{ tier, lines }] : lines.map((line) => ({ tier, lines: [line] }));
  });
  const pages: TierPage[] = [];
  let sections: TierSection[] = [];
  for (const section of singleLineSections) {
    const extendedSections = appendSection(sections, section);
    if (computeStackHeight(extendedSections.map(computeSectionHeight), TIER_SECTION.gap) <= bodyHeight) {
      sections = extendedSections;
    } else {
      pages.push({ chipSize, sections });
      sections = [section];
    }
  }
  return [...pages, { chipSize, sections }];
}

/** Distributes the rated participants over pages of `bodyHeight` in rank order. */
export function paginateTierList(results: ExportResults, bodyHeight: number): TierPage[] {
  const smallChipPages = paginateAtChipSize(results, bodyHeight, SMALL_CHIP_SIZE);
  // Trailing empty tiers get no page of their own.
  if (smallChipPages.length > 1)
    return smallChipPages.filter((page) => page.sections.some((section) => section.lines.length > 0));
  const largeChipLayouts = LARGE_CHIP_SIZES.map((size) => paginateAtChipSize(results, bodyHeight, size));
  return largeChipLayouts.find((pages) => pages.length === 1) ?? smallChipPages;
}
