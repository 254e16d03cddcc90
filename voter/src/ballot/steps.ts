import { getTextError, TEXT_LIMITS, type NamedParticipant } from '@rankshape/core';

/** A rating step holds the participant's id, not its index, which an updated payload can change. */
export type Step = 'start' | `rating:${string}` | 'review' | 'receipt';

export interface StepContext {
  participants: NamedParticipant[];
  nickname: string;
  hasVoted: boolean;
}

export function getRatingStep(participant: NamedParticipant): Step {
  return `rating:${participant.id}`;
}

/** Returns `requestedStep` when its preconditions hold, and otherwise the closest step that can be shown. */
export function resolveStep(requestedStep: Step, { participants, nickname, hasVoted }: StepContext): Step {
  if (requestedStep === 'receipt' && hasVoted) return 'receipt';
  if (requestedStep === 'start' || getTextError(nickname, TEXT_LIMITS.nickname)) return 'start';
  return participants.map(getRatingStep).includes(requestedStep) ? requestedStep : 'review';
}
