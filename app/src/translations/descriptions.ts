import { formatScore, getRating, getTier, type Category, type Ratings } from '@rankshape/core';
import { getText } from './getText';

type OptionalText = string | false | null | undefined;

/** Joins the present parts of a visible detail line: "Films · 42 participants". */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the present parts of an accessibility label. */
export function joinLabel(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Returns "79.5, tier B", or "Not rated yet". */
export function describeScore(score: number | null): string {
  if (score === null) return getText('score.notRatedYet');
  return getText('score.withTier', { score: formatScore(score), tier: getTier(score) });
}

/** Returns "7.5 out of 10", or "Not rated". */
export function describeRating(rating: number | null): string {
  return rating === null
    ? getText('score.notRated')
    : getText('score.rating', { rating: formatScore(rating) });
}

/** Lists each category with its rating: the text alternative of a radar chart. */
export function describeRatings(categories: Category[], ratings: Ratings): string {
  return categories.map(({ id, name }) => `${name} ${describeRating(getRating(ratings, id))}`).join(', ');
}

/** Returns "4 of 6 rated" when some but not all categories are rated, and otherwise null. */
export function describePartialRating(ratedCategoryCount: number, categoryCount: number): string | null {
  if (ratedCategoryCount === 0 || ratedCategoryCount === categoryCount) return null;
  return getText('score.partlyRated', { ratedCategoryCount, categoryCount });
}

/** Returns what qualifies a score, such as "Tied · 4 of 6 rated", or an empty string. */
export function describeScoreDetails(
  entry: { isTied: boolean; ratedCategoryCount: number },
  categoryCount: number,
): string {
  return joinDetails(
    entry.isTied && getText('score.tied'),
    describePartialRating(entry.ratedCategoryCount, categoryCount),
  );
}

/** Returns "Rank 3", or null for an unranked participant. */
export function describeRank(rank: number | null): string | null {
  return rank === null ? null : getText('score.rank', { rank });
}

/** Prefixes `name` with its axis number when the chart beside it is numbered. */
export function formatCategoryName(name: string, categoryIndex: number, isNumbered: boolean): string {
  return isNumbered ? `${categoryIndex + 1}. ${name}` : name;
}
