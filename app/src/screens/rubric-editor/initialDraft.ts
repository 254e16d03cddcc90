import {
  createUniqueRubricName,
  MIN_CATEGORY_COUNT,
  type Category,
  type Rubric,
  type RubricDraft,
  type Starter,
} from '@rankshape/core';
import type { RandomService } from '../../services/services';
import { getRubricNames } from '../../store/rubricActions';
import type { Runtime } from '../../store/runtime';

const DEFAULT_WEIGHT = 3;

export function createBlankCategory(random: RandomService): Category {
  return { id: random.createId(), name: '', weight: DEFAULT_WEIGHT };
}

/** Returns a copy of `template` under a distinct name, or a blank draft without a template. */
export function createInitialDraft(
  { store, services }: Runtime,
  template: Rubric | Starter | undefined,
): RubricDraft {
  const { random } = services;
  if (!template) {
    return {
      name: '',
      categories: Array.from({ length: MIN_CATEGORY_COUNT }, () => createBlankCategory(random)),
    };
  }
  return {
    name: createUniqueRubricName(template.name, [template.name, ...getRubricNames(store.getState())]),
    categories: template.categories.map(({ name, weight }) => ({ id: random.createId(), name, weight })),
  };
}
