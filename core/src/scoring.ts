import type { Ratings } from './fieldSchemas';
import type { Category } from './rubricSchemas';

/** In descending order. */
export const TIERS = ['S', 'A', 'B', 'C', 'D'] as const;
export type Tier = (typeof TIERS)[number];

const TIER_MIN_SCORES: Record<Tier, number> = { S: 90, A: 80, B: 65, C: 50, D: 0 };

/** Divides two non-negative integers and rounds half up, with no floating-point error at the midpoint. */
export function divideAndRound(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

export function getRating(ratings: Ratings, categoryId: string): number | null {
  const rating = ratings[categoryId];
  return typeof rating === 'number' ? rating : null;
}

/** Returns one value per category, in rubric order. */
export function getRatingValues(categories: Category[], ratings: Ratings): (number | null)[] {
  return categories.map((category) => getRating(ratings, category.id));
}

export function countRatedCategories(categories: Category[], ratings: Ratings): number {
  return categories.filter((category) => getRating(ratings, category.id) !== null).length;
}

export function isFullyRated(categories: Category[], ratings: Ratings): boolean {
  return countRatedCategories(categories, ratings) === categories.length;
}

/** Returns the weighted score from 0 to 100 with one decimal place, or null when no category is rated. */
export function computeOverallScore(categories: Category[], ratings: Ratings): number | null {
  let weightedTenths = 0;
  let ratedWeight = 0;
  for (const { id, weight } of categories) {
    const rating = getRating(ratings, id);
    if (rating === null) continue;
    weightedTenths += Math.round(rating * 10) * weight;
    ratedWeight += weight;
  }
  return ratedWeight === 0 ? null : divideAndRound(weightedTenths * 10, ratedWeight) / 10;
}

export function getTier(score: number): Tier {
  return TIERS.find((tier) => score >= TIER_MIN_SCORES[tier]) ?? 'D';
}

/** Returns the highest-rated category. Among equal ratings the higher weight wins, then rubric order. */
export function findBestCategory(categories: Category[], ratings: Ratings): Category | undefined {
  return categories
    .filter((category) => getRating(ratings, category.id) !== null)
    .sort(
      (first, second) => (ratings[second.id] ?? 0) - (ratings[first.id] ?? 0) || second.weight - first.weight,
    )[0];
}

/** Formats a score, rating or mean with one decimal place, and null as an em dash. */
export function formatScore(score: number | null): string {
  return score === null ? '—' : score.toFixed(1);
}

/** Formats the score band of `tier`, such as "80+" or "<50". */
export function formatTierRange(tier: Tier): string {
  return tier === 'D' ? `<${TIER_MIN_SCORES.C}` : `${TIER_MIN_SCORES[tier]}+`;
}
