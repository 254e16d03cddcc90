import * as z from 'zod/mini';
import { MAX_RATING, RATING_STEP, type TextLimit } from './limits';
import { isValidRating } from './ratingValues';
import { getTextError, normalizeText } from './text';

/** Returns a schema that normalizes a string and then validates it against `limit`. */
export function createTextSchema(limit: TextLimit): z.ZodMiniString<string> {
  return z.string().check(
    z.overwrite(normalizeText),
    z.refine(
      (text) => getTextError(text, limit) === null,
      `must have ${limit.min} to ${limit.max} characters`,
    ),
  );
}

export function hasUniqueIds(items: { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size === items.length;
}

/** Accepts UUIDs. The character set is safe in storage keys and Firestore field names. */
export const idSchema = z
  .string()
  .check(z.regex(/^[A-Za-z0-9-]{1,36}$/, 'must have 1 to 36 letters, digits or hyphens'));

export const timestampSchema = z.iso.datetime();

const ratingSchema = z.nullable(
  z.number().check(z.refine(isValidRating, `must be from 0 to ${MAX_RATING} in steps of ${RATING_STEP}`)),
);

export const ratingsSchema = z.record(idSchema, ratingSchema);

/** Keyed by category id. A missing key or null means not rated. */
export type Ratings = z.infer<typeof ratingsSchema>;
