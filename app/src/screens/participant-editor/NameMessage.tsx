import { getNameKey, TEXT_LIMITS, type Participant } from '@rankshape/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { FieldMessage } from '../../components/FieldMessage';
import { getTextErrorMessage } from '../../components/getTextErrorMessage';
import { getText } from '../../translations/getText';
import type { ParticipantDraft } from './participantDraft';

interface NameMessageProps {
  draft: ParticipantDraft;
  otherParticipants: Participant[];
  /** A new participant's blank name is reported only after an attempt to continue. */
  isSubmitted: boolean;
}

/** The error for an invalid name, or a hint for a duplicate one. */
export function NameMessage({
  draft,
  otherParticipants,
  isSubmitted,
}: NameMessageProps): ReactElement | null {
  const name = useStore(draft.store, (participant) => participant.name);
  const blankMessage = isSubmitted || !draft.isNew ? getText('editor.nameBlank') : null;
  const errorMessage = getTextErrorMessage(name, TEXT_LIMITS.participantName, blankMessage);
  if (errorMessage) return <FieldMessage message={errorMessage} color="onGradientDanger" />;

  const nameKey = getNameKey(name);
  const isDuplicate = otherParticipants.some((other) => getNameKey(other.name) === nameKey);
  return isDuplicate ? (
    <FieldMessage message={getText('editor.duplicateName')} color="onGradientSecondary" />
  ) : null;
}
