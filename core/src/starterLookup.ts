import type { Rubric } from './rubricSchemas';
import { STARTERS, type Starter } from './starters';

export function findStarter(starterKey: string | null): Starter | undefined {
  return STARTERS.find((starter) => starter.starterKey === starterKey);
}

/** Whether `rubric` has the same name, categories, weights and order as the starter it was copied from. */
export function isUnmodifiedStarterCopy(rubric: Rubric): boolean {
  const starter = findStarter(rubric.starterKey);
  if (starter?.name !== rubric.name || starter.categories.length !== rubric.categories.length) return false;
  return starter.categories.every(
    ({ name, weight }, index) =>
      rubric.categories[index]?.name === name && rubric.categories[index].weight === weight,
  );
}
