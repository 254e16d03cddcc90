import { rankParticipants, type RankedEntry } from './ranking';
import type { Category } from './rubricSchemas';

/** Adds each category's share of the score as an integer. The largest remainder method makes the sum 100. */
export function addWeightPercentages<Item extends { weight: number }>(
  categories: Item[],
): (Item & { percentage: number })[] {
  const totalWeight = categories.reduce((sum, { weight }) => sum + weight, 0);
  const getRemainder = ({ weight }: Item): number => (weight * 100) % totalWeight;
  const items = categories.map((category) => ({
    ...category,
    percentage: Math.floor((category.weight * 100) / totalWeight),
  }));
  const unassignedPointCount = 100 - items.reduce((sum, { percentage }) => sum + percentage, 0);
  const itemsByRemainder = [...items].sort((first, second) => getRemainder(second) - getRemainder(first));
  for (const item of itemsByRemainder.slice(0, unassignedPointCount)) item.percentage += 1;
  return items;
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
