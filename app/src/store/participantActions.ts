import { MAX_PARTICIPANT_COUNT, type Participant } from '@rankshape/core';
import isEqual from 'fast-deep-equal';
import { updateEvaluation } from './evaluationActions';
import type { Runtime } from './runtime';
import { getEvaluationWithRubric } from './selectors';

export interface DeletedParticipant {
  participant: Participant;
  index: number;
}

function getParticipants(runtime: Runtime, evaluationId: string): Participant[] {
  return getEvaluationWithRubric(runtime.store.getState(), evaluationId).evaluation.participants;
}

function setParticipants(runtime: Runtime, evaluationId: string, participants: Participant[]): void {
  if (participants.length > MAX_PARTICIPANT_COUNT) {
    throw new RangeError(
      `participants must have at most ${MAX_PARTICIPANT_COUNT} items, received ${participants.length}`,
    );
  }
  updateEvaluation(runtime, evaluationId, () => ({ participants }));
}

/** Appends one unrated participant per name, in one write. */
export function addParticipants(runtime: Runtime, evaluationId: string, names: string[]): void {
  const newParticipants = names.map((name) => ({
    id: runtime.services.random.createId(),
    name,
    note: '',
    ratings: {},
  }));
  setParticipants(runtime, evaluationId, [...getParticipants(runtime, evaluationId), ...newParticipants]);
}

/** Replaces the participant with the same id, or appends `participant`. An unchanged one is not written. */
export function saveParticipant(runtime: Runtime, evaluationId: string, participant: Participant): void {
  const participants = getParticipants(runtime, evaluationId);
  const storedParticipant = participants.find(({ id }) => id === participant.id);
  if (!storedParticipant) {
    setParticipants(runtime, evaluationId, [...participants, participant]);
  } else if (!isEqual(storedParticipant, participant)) {
    setParticipants(
      runtime,
      evaluationId,
      participants.map((other) => (other === storedParticipant ? participant : other)),
    );
  }
}

/** Returns what `restoreParticipant` needs, or null when `participantId` is not stored. */
export function deleteParticipant(
  runtime: Runtime,
  evaluationId: string,
  participantId: string,
): DeletedParticipant | null {
  const participants = getParticipants(runtime, evaluationId);
  const participant = participants.find(({ id }) => id === participantId);
  if (!participant) return null;
  setParticipants(
    runtime,
    evaluationId,
    participants.filter((other) => other !== participant),
  );
  return { participant, index: participants.indexOf(participant) };
}

/** Returns false when the evaluation has since been deleted or has reached its participant limit. */
export function restoreParticipant(
  runtime: Runtime,
  evaluationId: string,
  { participant, index }: DeletedParticipant,
): boolean {
  const participants = runtime.store.getState().evaluations[evaluationId]?.participants;
  if (!participants || participants.length >= MAX_PARTICIPANT_COUNT) return false;
  setParticipants(runtime, evaluationId, [
    ...participants.slice(0, index),
    participant,
    ...participants.slice(index),
  ]);
  return true;
}
