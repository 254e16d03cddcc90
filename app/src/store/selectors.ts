import { findStarter, type Evaluation, type Rubric, type Starter } from '@rankshape/core';
import type { StoreState } from './runtime';

export interface EvaluationWithRubric {
  evaluation: Evaluation;
  rubric: Rubric;
}

export function findEvaluationWithRubric(
  state: StoreState,
  evaluationId: string,
): EvaluationWithRubric | undefined {
  const evaluation = state.evaluations[evaluationId];
  const rubric = evaluation && state.rubrics[evaluation.rubricId];
  return evaluation && rubric && { evaluation, rubric };
}

export function getEvaluationWithRubric(state: StoreState, evaluationId: string): EvaluationWithRubric {
  const result = findEvaluationWithRubric(state, evaluationId);
  if (!result)
    throw new RangeError(`evaluationId must identify a loaded evaluation, received ${evaluationId}`);
  return result;
}

export function findRubricOrStarter(
  state: StoreState,
  rubricId?: string,
  starterKey?: string,
): Rubric | Starter | undefined {
  return rubricId ? state.rubrics[rubricId] : findStarter(starterKey ?? null);
}

export function getEvaluationsUsingRubric(state: StoreState, rubricId: string): Evaluation[] {
  return Object.values(state.evaluations).filter((evaluation) => evaluation.rubricId === rubricId);
}

/** An unreadable evaluation may use any rubric, so no rubric is deleted while one exists. */
export function hasUnreadableEvaluation(state: StoreState): boolean {
  return state.unreadableRecords.some((record) => record.collection === 'evaluations');
}
