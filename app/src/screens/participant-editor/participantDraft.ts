import { getTextError, normalizeText, TEXT_LIMITS, type Participant } from '@rankshape/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteParticipant, saveParticipant } from '../../store/participantActions';
import type { Runtime } from '../../store/runtime';
import { getEvaluationWithRubric } from '../../store/selectors';
import { getText } from '../../translations/getText';

/** What leaving the editor would discard. */
export type UnsavedInput = 'participant' | 'name' | 'note';

/**
 * The participant as it appears in the editor, with text as typed and ratings as dragged. It has its own
 * store so that a slider step renders only its subscribers, and does not touch the evaluation or storage.
 */
export interface ParticipantDraft {
  store: StoreApi<Participant>;
  isNew: boolean;
  /** Updates the text and saves. */
  setText: (text: Partial<Pick<Participant, 'name' | 'note'>>) => void;
  /** Updates a rating without saving. */
  setRating: (categoryId: string, rating: number | null) => void;
  saveChanges: () => void;
  /** Makes the current name the one that a later invalid name reverts to. Returns false if it is invalid. */
  confirmName: () => boolean;
}

export function isNameValid({ name }: Participant): boolean {
  return getTextError(name, TEXT_LIMITS.participantName) === null;
}

function isNoteValid({ note }: Participant): boolean {
  return getTextError(note, TEXT_LIMITS.participantNote) === null;
}

function isEmpty({ name, note, ratings }: Participant): boolean {
  return name.trim() === '' && note.trim() === '' && Object.keys(ratings).length === 0;
}

export function findUnsavedInput(participant: Participant, isNew: boolean): UnsavedInput | null {
  if (isNew && isEmpty(participant)) return null;
  if (!isNameValid(participant)) return isNew ? 'participant' : 'name';
  return isNoteValid(participant) ? null : 'note';
}

export function createParticipantDraft(
  runtime: Runtime,
  evaluationId: string,
  participantId: string,
): ParticipantDraft {
  const { evaluation } = getEvaluationWithRubric(runtime.store.getState(), evaluationId);
  const storedParticipant = evaluation.participants.find(({ id }) => id === participantId);
  const isNew = storedParticipant === undefined;
  const store = createStore<Participant>(
    () => storedParticipant ?? { id: participantId, name: '', note: '', ratings: {} },
  );
  // Stored while `name` or `note` is invalid, so that the ratings survive a crash.
  let fallbackName = storedParticipant?.name ?? getText('editor.unnamed');
  let lastValidNote = storedParticipant?.note ?? '';

  function saveChanges(): void {
    const participant = store.getState();
    if (isNoteValid(participant)) lastValidNote = normalizeText(participant.note);
    const name = isNameValid(participant) ? normalizeText(participant.name) : fallbackName;
    if (isNew && isEmpty(participant)) deleteParticipant(runtime, evaluationId, participantId);
    else saveParticipant(runtime, evaluationId, { ...participant, name, note: lastValidNote });
  }

  return {
    store,
    isNew,
    saveChanges,
    confirmName() {
      const participant = store.getState();
      if (!isNameValid(participant)) return false;
      fallbackName = normalizeText(participant.name);
      return true;
    },
    setText(text) {
      store.setState(text);
      saveChanges();
    },
    setRating(categoryId, rating) {
      const ratings = { ...store.getState().ratings, [categoryId]: rating };
      if (rating === null) delete ratings[categoryId];
      store.setState({ ratings });
    },
  };
}
