import * as z from 'zod/mini';
import { createTextSchema, hasUniqueIds, idSchema, timestampSchema } from './fieldSchemas';
import { MAX_CATEGORY_COUNT, MAX_WEIGHT, MIN_CATEGORY_COUNT, MIN_WEIGHT, TEXT_LIMITS } from './limits';
import { getNameKey } from './text';

const WEIGHT_MESSAGE = `must be an integer from ${MIN_WEIGHT} to ${MAX_WEIGHT}`;
const CATEGORY_COUNT_MESSAGE = `must have ${MIN_CATEGORY_COUNT} to ${MAX_CATEGORY_COUNT} items`;

function hasUniqueNames(items: { name: string }[]): boolean {
  return new Set(items.map((item) => getNameKey(item.name))).size === items.length;
}

const categorySchema = z.object({
  id: idSchema,
  name: createTextSchema(TEXT_LIMITS.categoryName),
  weight: z.int(WEIGHT_MESSAGE).check(z.gte(MIN_WEIGHT, WEIGHT_MESSAGE), z.lte(MAX_WEIGHT, WEIGHT_MESSAGE)),
});

/** Array order is the order of the radar axes. */
export const categoriesSchema = z
  .array(categorySchema)
  .check(
    z.minLength(MIN_CATEGORY_COUNT, CATEGORY_COUNT_MESSAGE),
    z.maxLength(MAX_CATEGORY_COUNT, CATEGORY_COUNT_MESSAGE),
    z.refine(hasUniqueIds, 'must have unique ids'),
    z.refine(hasUniqueNames, 'must have unique names, ignoring case'),
  );

export const rubricSchema = z.object({
  id: idSchema,
  name: createTextSchema(TEXT_LIMITS.rubricName),
  /** The starter that this rubric was copied from. */
  starterKey: z.nullable(z.string()),
  categories: categoriesSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Category = z.infer<typeof categorySchema>;
export type Rubric = z.infer<typeof rubricSchema>;
