import { TIERS, type RatedParticipant, type ScoredEntry, type Tier } from '@rankshape/core';

const ENTRIES_PER_BLOCK = 6;

export type TierEntry = ScoredEntry<RatedParticipant>;

/** One list item. A tier is split into blocks so that a large one is virtualized. */
export interface TierBlock {
  tier: Tier;
  entries: TierEntry[];
  blockIndex: number;
  blockCount: number;
}

/** Returns at least one block per tier. Entries without a tier are omitted. */
export function buildTierBlocks(rankedEntries: TierEntry[]): TierBlock[] {
  return TIERS.flatMap((tier) => {
    const tierEntries = rankedEntries.filter((entry) => entry.tier === tier);
    const blockCount = Math.max(1, Math.floor(tierEntries.length / ENTRIES_PER_BLOCK));
    return Array.from({ length: blockCount }, (_, blockIndex) => {
      const startIndex = blockIndex * ENTRIES_PER_BLOCK;
      // The last block takes the remainder, so none is too short for the tier's letter.
      const endIndex = blockIndex < blockCount - 1 ? startIndex + ENTRIES_PER_BLOCK : tierEntries.length;
      return {
        tier,
        entries: tierEntries.slice(startIndex, endIndex),
        blockIndex,
        blockCount,
      };
    });
  });
}
