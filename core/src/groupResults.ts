import type { Participant } from './evaluationSchemas';
import type { Ratings } from './fieldSchemas';
import {
  assignRanks,
  compareParticipants,
  compareScores,
  scoreParticipant,
  type NamedParticipant,
  type RankFields,
  type ScoredEntry,
} from './ranking';
import type { Category } from './rubricSchemas';
import { divideAndRound, getRating } from './scoring';
import type { VoteValues } from './shareSchemas';

/** The votes on one category of one participant. */
export interface CategoryStatistics {
  category: Category;
  /** Rounded half up to one decimal place. */
  mean: number;
  unroundedMean: number;
  min: number;
  max: number;
  variance: number;
}

interface GroupEntry<P extends NamedParticipant> extends ScoredEntry<P> {
  /** Has a key for every category, with null where nobody voted. */
  categoryMeans: Ratings;
  /** The categories with at least one vote, in rubric order. */
  categoryStatistics: CategoryStatistics[];
  /** The number of voters who rated at least one category. */
  voterCount: number;
}

export type GroupResult<P extends NamedParticipant = Participant> = GroupEntry<P> & RankFields;

/** Smaller differences between unrounded means are floating-point error. */
const MEAN_TOLERANCE = 1e-10;

function computeCategoryStatistics(category: Category, ratingsByVoter: Ratings[]): CategoryStatistics | null {
  let count = 0;
  let sum = 0;
  let sumOfSquares = 0;
  let min = Infinity;
  let max = -Infinity;
  for (const ratings of ratingsByVoter) {
    const rating = getRating(ratings, category.id);
    if (rating === null) continue;
    count += 1;
    sum += rating;
    sumOfSquares += rating * rating;
    if (rating < min) min = rating;
    if (rating > max) max = rating;
  }
  if (count === 0) return null;
  const unroundedMean = sum / count;
  const mean = divideAndRound(Math.round(sum * 10), count) / 10;
  return { category, mean, unroundedMean, min, max, variance: sumOfSquares / count - unroundedMean ** 2 };
}

function computeGroupEntry<P extends NamedParticipant>(
  categories: Category[],
  participant: P,
  votes: { values: VoteValues }[],
): GroupEntry<P> {
  const ratingsByVoter = votes
    .map((vote) => vote.values[participant.id] ?? {})
    .filter((ratings) => categories.some((category) => getRating(ratings, category.id) !== null));
  const categoryMeans: Ratings = {};
  const categoryStatistics: CategoryStatistics[] = [];
  for (const category of categories) {
    const statistics = computeCategoryStatistics(category, ratingsByVoter);
    categoryMeans[category.id] = statistics?.mean ?? null;
    if (statistics) categoryStatistics.push(statistics);
  }
  return {
    ...scoreParticipant(categories, participant, categoryMeans),
    categoryMeans,
    categoryStatistics,
    voterCount: ratingsByVoter.length,
  };
}

function computeUnroundedWeightedMean({ categoryStatistics }: GroupEntry<NamedParticipant>): number {
  let weightedSum = 0;
  let totalWeight = 0;
  for (const { category, unroundedMean } of categoryStatistics) {
    weightedSum += unroundedMean * category.weight;
    totalWeight += category.weight;
  }
  return totalWeight === 0 ? 0 : weightedSum / totalWeight;
}

function compareUnroundedScores(
  first: GroupEntry<NamedParticipant>,
  second: GroupEntry<NamedParticipant>,
): number {
  const difference = computeUnroundedWeightedMean(second) - computeUnroundedWeightedMean(first);
  return Math.abs(difference) < MEAN_TOLERANCE ? 0 : difference;
}

/** Ranks `participants` by the means of `votes`. Values for unknown participants or categories are ignored. */
export function computeGroupResults<P extends NamedParticipant>(
  categories: Category[],
  participants: P[],
  votes: { values: VoteValues }[],
): GroupResult<P>[] {
  const entries = participants.map((participant) => computeGroupEntry(categories, participant, votes));
  entries.sort(
    (first, second) =>
      compareScores(first, second) ||
      compareUnroundedScores(first, second) ||
      compareParticipants(first.participant, second.participant),
  );
  return assignRanks(entries);
}

/** Returns the category with the widest range, then the highest variance. Undefined when all voters agree. */
export function findMostDividedCategory(
  categoryStatistics: CategoryStatistics[],
): CategoryStatistics | undefined {
  const getRange = ({ min, max }: CategoryStatistics): number => max - min;
  return categoryStatistics
    .filter((statistics) => getRange(statistics) > 0)
    .sort((first, second) => getRange(second) - getRange(first) || second.variance - first.variance)[0];
}

/** Returns `results` with the category means as each participant's ratings, for views that draw ratings. */
export function toMeanEntries(results: GroupResult[]): GroupResult[] {
  return results.map((result) => ({
    ...result,
    participant: { ...result.participant, ratings: result.categoryMeans },
  }));
}
