import { MAX_SHARED_PARTICIPANT_COUNT, type Evaluation, type SharedPayload } from '@rankshape/core';
import isEqual from 'fast-deep-equal';
import type { ActiveShare } from '../storage/shareRecord';
import type { EvaluationWithRubric } from '../store/selectors';
import type { SharingFailure } from './sendRequest';

/** Copies each uploaded field by name, so that a field added to an evaluation stays on the phone. */
export function toSharedPayload({ evaluation, rubric }: EvaluationWithRubric): SharedPayload {
  return {
    title: evaluation.title,
    categories: rubric.categories.map(({ id, name, weight }) => ({ id, name, weight })),
    participants: evaluation.participants.map(({ id, name }) => ({ id, name })),
  };
}

/** Returns why `evaluation` cannot be uploaded, or undefined when it can. */
export function findPayloadFailure({ participants }: Evaluation): SharingFailure | undefined {
  if (participants.length === 0) return 'no-participants';
  return participants.length > MAX_SHARED_PARTICIPANT_COUNT ? 'too-many-participants' : undefined;
}

export function isShareOutdated(share: ActiveShare, source: EvaluationWithRubric): boolean {
  return !isEqual(share.sharedPayload, toSharedPayload(source));
}
