import {
  isUnmodifiedStarterCopy,
  normalizeText,
  type Evaluation,
  type Rubric,
  type Starter,
} from '@rankshape/core';
import type { RandomService } from '../services/services';
import type { RecordChange } from '../storage/records';
import { commitChanges } from './commitChanges';
import type { Runtime } from './runtime';
import { getEvaluationsUsingRubric, getEvaluationWithRubric, hasUnreadableEvaluation } from './selectors';
import { createTimestamps, getCurrentTimestamp } from './timestamps';

export type EvaluationText = Pick<Evaluation, 'title' | 'note'>;

function normalizeEvaluationText({ title, note }: EvaluationText): EvaluationText {
  return { title: normalizeText(title), note: normalizeText(note) };
}

function copyStarter({ starterKey, name, categories }: Starter, random: RandomService): Rubric {
  return {
    id: random.createId(),
    name,
    starterKey,
    categories: categories.map((category) => ({ id: random.createId(), ...category })),
    ...createTimestamps(),
  };
}

/** Returns the id of the new evaluation. A starter is copied to a new rubric first. */
export function createEvaluation(runtime: Runtime, text: EvaluationText, source: Rubric | Starter): string {
  const { random } = runtime.services;
  const isExistingRubric = 'id' in source;
  const rubric = isExistingRubric ? source : copyStarter(source, random);
  const evaluation: Evaluation = {
    id: random.createId(),
    ...normalizeEvaluationText(text),
    rubricId: rubric.id,
    participants: [],
    ...createTimestamps(),
  };
  const rubricChanges: RecordChange[] = isExistingRubric ? [] : [{ collection: 'rubrics', record: rubric }];
  commitChanges(runtime, [...rubricChanges, { collection: 'evaluations', record: evaluation }]);
  return evaluation.id;
}

/** Merges the fields that `getFields` derives from the current evaluation, and sets `updatedAt`. */
export function updateEvaluation(
  runtime: Runtime,
  evaluationId: string,
  getFields: (evaluation: Evaluation) => Partial<Evaluation>,
): void {
  const { evaluation } = getEvaluationWithRubric(runtime.store.getState(), evaluationId);
  const record = { ...evaluation, ...getFields(evaluation), updatedAt: getCurrentTimestamp() };
  commitChanges(runtime, [{ collection: 'evaluations', record }]);
}

export function updateEvaluationText(runtime: Runtime, evaluationId: string, text: EvaluationText): void {
  updateEvaluation(runtime, evaluationId, () => normalizeEvaluationText(text));
}

/** Also deletes the cached votes, and the rubric if it is an unmodified starter copy that nothing else uses. */
export function deleteEvaluation(runtime: Runtime, evaluationId: string): void {
  const state = runtime.store.getState();
  const { rubric } = getEvaluationWithRubric(state, evaluationId);
  const changes: RecordChange[] = [
    { collection: 'voteCaches', removedId: evaluationId },
    { collection: 'evaluations', removedId: evaluationId },
  ];
  const isLastUse =
    getEvaluationsUsingRubric(state, rubric.id).length === 1 && !hasUnreadableEvaluation(state);
  if (isLastUse && isUnmodifiedStarterCopy(rubric))
    changes.push({ collection: 'rubrics', removedId: rubric.id });
  commitChanges(runtime, changes);
}
