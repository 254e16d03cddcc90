import { rankParticipants, type RankedEntry } from './ranking';
import type { Category } from './rubricSchemas';
import { divideAndRound } from './scoring';

/** Adds each category's share of the score as an integer. Each is rounded alone, so equal weights show equal shares. */
export function addWeightPercentages<Item extends { weight: number }>(
  categories: Item[],
): (Item & { percentage: number })[] {
  const totalWeight = categories.reduce((sum, { weight }) => sum + weight, 0);
  return categories.map((category) => ({
    ...category,
    percentage: divideAndRound(category.weight * 100, totalWeight),
  }));
}

/** `rankChange` is positive for a move toward rank 1. */
export type RerankedEntry = RankedEntry & { rankChange: number };

/** Ranks the participants of `baselineEntries`, which are in rank order, by the weights of `categories`. */
export function rerankParticipants(categories: Category[], baselineEntries: RankedEntry[]): RerankedEntry[] {
  const participants = baselineEntries.map((entry) => entry.participant);
  const baselineIndexes = new Map(participants.map((participant, index) => [participant, index]));
  return rankParticipants(categories, participants).map((entry, index) => ({
    ...entry,
    rankChange: (baselineIndexes.get(entry.participant) ?? index) - index,
  }));
}
