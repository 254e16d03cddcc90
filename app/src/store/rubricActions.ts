import {
  countRatings,
  createUniqueRubricName,
  getRemovedCategories,
  pruneRatings,
  rubricDraftSchema,
  type Evaluation,
  type Rubric,
  type RubricDraft,
} from '@rankshape/core';
import type { RecordChange } from '../storage/records';
import { commitChanges } from './commitChanges';
import type { StoreState, Runtime } from './runtime';
import { getEvaluationsUsingRubric, getEvaluationWithRubric, hasUnreadableEvaluation } from './selectors';
import { createTimestamps, getCurrentTimestamp } from './timestamps';

export function getRubric(state: StoreState, rubricId: string): Rubric {
  const rubric = state.rubrics[rubricId];
  if (!rubric) throw new RangeError(`rubricId must identify a loaded rubric, received ${rubricId}`);
  return rubric;
}

export function getRubricNames(state: StoreState): string[] {
  return Object.values(state.rubrics).map((rubric) => rubric.name);
}

function buildRubric({ services }: Runtime, draft: RubricDraft, starterKey: string | null): Rubric {
  return {
    id: services.random.createId(),
    ...rubricDraftSchema.parse(draft),
    starterKey,
    ...createTimestamps(),
  };
}

/**
 * Stores `rubric`, and then each of `evaluations` with that rubric and without ratings of other categories.
 * A crash in between leaves an unused rubric, or ratings of a removed category, which scoring ignores.
 */
function commitRubric(runtime: Runtime, rubric: Rubric, evaluations: Evaluation[]): void {
  const evaluationChanges = evaluations.map((evaluation): RecordChange => ({
    collection: 'evaluations',
    record: {
      ...evaluation,
      rubricId: rubric.id,
      participants: pruneRatings(evaluation.participants, rubric.categories),
      updatedAt: rubric.updatedAt,
    },
  }));
  commitChanges(runtime, [{ collection: 'rubrics', record: rubric }, ...evaluationChanges]);
}

export function createRubric(runtime: Runtime, draft: RubricDraft, starterKey: string | null): Rubric {
  const rubric = buildRubric(runtime, draft, starterKey);
  commitRubric(runtime, rubric, []);
  return rubric;
}

/** Changes the rubric for every evaluation that uses it. Only an evaluation that loses ratings is rewritten. */
export function updateRubric(runtime: Runtime, rubricId: string, draft: RubricDraft): Rubric {
  const state = runtime.store.getState();
  const storedRubric = getRubric(state, rubricId);
  const rubric = { ...storedRubric, ...rubricDraftSchema.parse(draft), updatedAt: getCurrentTimestamp() };
  const removedCategories = getRemovedCategories(storedRubric.categories, rubric.categories);
  const affectedEvaluations = getEvaluationsUsingRubric(state, rubricId).filter(
    (evaluation) => countRatings([evaluation], removedCategories) > 0,
  );
  commitRubric(runtime, rubric, affectedEvaluations);
  return rubric;
}

/**
 * Stores `draft` as a new rubric with a unique name, and moves the evaluation `evaluationId` to it. The copy
 * keeps the category ids, so ratings and votes still match.
 */
export function saveAsNewRubric(
  runtime: Runtime,
  rubricId: string,
  draft: RubricDraft,
  evaluationId?: string,
): Rubric {
  const state = runtime.store.getState();
  const copy = buildRubric(runtime, draft, getRubric(state, rubricId).starterKey);
  const rubric = { ...copy, name: createUniqueRubricName(copy.name, getRubricNames(state)) };
  commitRubric(
    runtime,
    rubric,
    evaluationId ? [getEvaluationWithRubric(state, evaluationId).evaluation] : [],
  );
  return rubric;
}

export function deleteRubric(runtime: Runtime, rubricId: string): void {
  const state = runtime.store.getState();
  if (getEvaluationsUsingRubric(state, rubricId).length > 0)
    throw new Error(`rubricId must identify an unused rubric, received ${rubricId}`);
  if (hasUnreadableEvaluation(state))
    throw new Error(`rubricId ${rubricId} cannot be deleted while an evaluation is unreadable`);
  commitChanges(runtime, [{ collection: 'rubrics', removedId: rubricId }]);
}
