import * as z from 'zod/mini';
import type { Evaluation, Participant } from './evaluationSchemas';
import { MAX_CATEGORY_COUNT, MIN_CATEGORY_COUNT, TEXT_LIMITS } from './limits';
import { rubricSchema, type Category } from './rubricSchemas';
import { countRatedCategories } from './scoring';
import { getNameKey } from './text';

/** Matches the " (2)" of a copy, but not a year such as " (2026)". */
const COPY_SUFFIX_PATTERN = / \(\d{1,3}\)$/;

export const rubricDraftSchema = z.pick(rubricSchema, { name: true, categories: true });

/** The fields of a rubric that the user edits. */
export type RubricDraft = z.infer<typeof rubricDraftSchema>;
export type CategoryFields = Partial<Pick<Category, 'name' | 'weight'>>;

export function updateCategory(
  categories: Category[],
  categoryId: string,
  fields: CategoryFields,
): Category[] {
  return categories.map((category) => (category.id === categoryId ? { ...category, ...fields } : category));
}

/** Returns `categories` unchanged at `MAX_CATEGORY_COUNT`. */
export function appendCategory(categories: Category[], category: Category): Category[] {
  return categories.length < MAX_CATEGORY_COUNT ? [...categories, category] : categories;
}

/** Returns `categories` unchanged at `MIN_CATEGORY_COUNT`. */
export function removeCategory(categories: Category[], categoryId: string): Category[] {
  return categories.length > MIN_CATEGORY_COUNT
    ? categories.filter(({ id }) => id !== categoryId)
    : categories;
}

/** Returns `categories` unchanged when either index is out of range. */
export function moveCategory(categories: Category[], fromIndex: number, toIndex: number): Category[] {
  const movedCategory = categories[fromIndex];
  if (!movedCategory || !categories[toIndex]) return categories;
  const otherCategories = categories.filter((category) => category !== movedCategory);
  return [...otherCategories.slice(0, toIndex), movedCategory, ...otherCategories.slice(toIndex)];
}

/** Maps the id of each category that repeats an earlier name, ignoring case, to the earlier category. */
export function findDuplicateCategories(categories: Category[]): Map<string, Category> {
  const duplicates = new Map<string, Category>();
  const firstCategoryByKey = new Map<string, Category>();
  for (const category of categories) {
    const nameKey = getNameKey(category.name);
    const firstCategory = firstCategoryByKey.get(nameKey);
    if (firstCategory) duplicates.set(category.id, firstCategory);
    else if (nameKey !== '') firstCategoryByKey.set(nameKey, category);
  }
  return duplicates;
}

function appendCopySuffix(name: string, copyNumber: number): string {
  const suffix = ` (${copyNumber})`;
  const characters = Array.from(name.replace(COPY_SUFFIX_PATTERN, ''));
  const maxLength = TEXT_LIMITS.rubricName.max - suffix.length;
  if (characters.length <= maxLength) return characters.join('') + suffix;
  const truncatedName = characters.slice(0, maxLength - 1).join('');
  return `${truncatedName.trimEnd()}…${suffix}`;
}

/** Returns `name`, or if `existingNames` has it, the first unused "name (2)", "name (3)", … within the length limit. */
export function createUniqueRubricName(name: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(getNameKey));
  let candidate = name;
  for (let copyNumber = 2; existingKeys.has(getNameKey(candidate)); copyNumber++) {
    candidate = appendCopySuffix(name, copyNumber);
  }
  return candidate;
}

export function getRemovedCategories(previousCategories: Category[], nextCategories: Category[]): Category[] {
  return previousCategories.filter(({ id }) => !nextCategories.some((category) => category.id === id));
}

/** Returns the number of ratings that `evaluations` hold in `categories`. */
export function countRatings(evaluations: Evaluation[], categories: Category[]): number {
  return evaluations
    .flatMap((evaluation) => evaluation.participants)
    .reduce((sum, { ratings }) => sum + countRatedCategories(categories, ratings), 0);
}

/** Removes every rating whose category is not in `categories`. */
export function pruneRatings(participants: Participant[], categories: Category[]): Participant[] {
  const categoryIds = new Set(categories.map(({ id }) => id));
  return participants.map((participant) => ({
    ...participant,
    ratings: Object.fromEntries(Object.entries(participant.ratings).filter(([id]) => categoryIds.has(id))),
  }));
}
