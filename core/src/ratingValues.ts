import { MAX_RATING, RATING_STEP } from './limits';

export function isValidRating(value: number): boolean {
  return value >= 0 && value <= MAX_RATING && value % RATING_STEP === 0;
}

export function roundToRatingStep(value: number): number {
  return Math.round(value / RATING_STEP) * RATING_STEP;
}
