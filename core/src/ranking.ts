import type { Participant } from './evaluationSchemas';
import type { Ratings } from './fieldSchemas';
import type { Category } from './rubricSchemas';
import { computeOverallScore, countRatedCategories, getRating, getTier, type Tier } from './scoring';
import type { VoteValues } from './shareSchemas';
import { compareNames } from './text';

export interface NamedParticipant {
  id: string;
  name: string;
}

export interface RatedParticipant extends NamedParticipant {
  ratings: Ratings;
}

export interface ScoredEntry<P extends NamedParticipant = Participant> {
  participant: P;
  score: number | null;
  tier: Tier | null;
  ratedCategoryCount: number;
}

export interface RankFields {
  /** One-based position. Null without a score. */
  rank: number | null;
  /** Whether another participant has the same score. */
  isTied: boolean;
}

export type RankedEntry<P extends NamedParticipant = Participant> = ScoredEntry<P> & RankFields;

export function scoreParticipant<P extends NamedParticipant>(
  categories: Category[],
  participant: P,
  ratings: Ratings,
): ScoredEntry<P> {
  const score = computeOverallScore(categories, ratings);
  return {
    participant,
    score,
    tier: score === null ? null : getTier(score),
    ratedCategoryCount: countRatedCategories(categories, ratings),
  };
}

/** Orders by descending score, with null last, and then by descending rated-category count. */
export function compareScores(
  first: ScoredEntry<NamedParticipant>,
  second: ScoredEntry<NamedParticipant>,
): number {
  return (second.score ?? -1) - (first.score ?? -1) || second.ratedCategoryCount - first.ratedCategoryCount;
}

/** Orders by name. The id makes the order total when names are equal. */
export function compareParticipants(first: NamedParticipant, second: NamedParticipant): number {
  if (first.id === second.id) return 0;
  return compareNames(first.name, second.name) || (first.id < second.id ? -1 : 1);
}

function compareEntries(first: ScoredEntry<NamedParticipant>, second: ScoredEntry<NamedParticipant>): number {
  return compareScores(first, second) || compareParticipants(first.participant, second.participant);
}

export function assignRanks<Entry extends { score: number | null }>(
  sortedEntries: Entry[],
): (Entry & RankFields)[] {
  return sortedEntries.map((entry, index) => {
    if (entry.score === null) return { ...entry, rank: null, isTied: false };
    const isTied =
      sortedEntries[index - 1]?.score === entry.score || sortedEntries[index + 1]?.score === entry.score;
    return { ...entry, rank: index + 1, isTied };
  });
}

export function rankParticipants<P extends RatedParticipant>(
  categories: Category[],
  participants: P[],
): RankedEntry<P>[] {
  const entries = participants.map((participant) =>
    scoreParticipant(categories, participant, participant.ratings),
  );
  return assignRanks(entries.sort(compareEntries));
}

/** Returns the first entry of `rankParticipants` without sorting the rest, or undefined when none has a score. */
export function findLeader<P extends RatedParticipant>(
  categories: Category[],
  participants: P[],
): RankedEntry<P> | undefined {
  const scores = participants.map((participant) => computeOverallScore(categories, participant.ratings));
  const topScore = Math.max(...scores.filter((score) => score !== null));
  const topParticipants = participants.filter((_, index) => scores[index] === topScore);
  return rankParticipants(categories, topParticipants)[0];
}

/** Returns the one-based rank that `entry` takes among `rankedOthers`, by binary search. */
export function findRank(
  rankedOthers: ScoredEntry<NamedParticipant>[],
  entry: ScoredEntry<NamedParticipant>,
): number {
  let lowIndex = 0;
  let highIndex = rankedOthers.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middleEntry = rankedOthers[middleIndex];
    if (middleEntry && compareEntries(middleEntry, entry) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex + 1;
}

/** `score` is the rating in the category, from 0 to 10. */
export type CategoryRankedEntry = RankFields & { score: number | null; overallEntry: RankedEntry };

/** Re-ranks `overallEntries` by one category. Equal ratings keep their overall order. */
export function rankByCategory(overallEntries: RankedEntry[], categoryId: string): CategoryRankedEntry[] {
  const entries = overallEntries.map((overallEntry) => ({
    overallEntry,
    score: getRating(overallEntry.participant.ratings, categoryId),
  }));
  return assignRanks(entries.sort((first, second) => (second.score ?? -1) - (first.score ?? -1)));
}

/** Returns `participants` with one voter's ratings. */
export function attachRatings(participants: NamedParticipant[], values: VoteValues): RatedParticipant[] {
  return participants.map(({ id, name }) => ({ id, name, ratings: values[id] ?? {} }));
}
