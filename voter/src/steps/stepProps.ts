import type { SharedPayload } from '@rankshape/core';
import type { Draft, SubmissionRecord } from '../ballot/draft';
import type { Step } from '../ballot/steps';

/** The props of every step that shows the ballot as a whole. */
export interface StepProps {
  payload: SharedPayload;
  draft: Draft;
  record: SubmissionRecord;
  onOpenStep: (step: Step) => void;
}
