import { scoreParticipant, type Category } from '@rankshape/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../store/hooks';
import { createParticipantDraft, type ParticipantDraft } from './participantDraft';

/** Creates the draft, plays haptics on its rating changes, and saves it when the app leaves the foreground. */
export function useParticipantDraft(
  evaluationId: string,
  participantId: string,
  categories: Category[],
): ParticipantDraft {
  const runtime = useRuntime();
  const { haptics } = runtime.services;
  const [draft] = useState(() => createParticipantDraft(runtime, evaluationId, participantId));

  // An interruption during a drag may never deliver the slider's release event.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', draft.saveChanges);
    return () => subscription.remove();
  }, [draft]);

  useEffect(
    () =>
      draft.store.subscribe((current, previous) => {
        if (current.ratings === previous.ratings) return;
        const currentTier = scoreParticipant(categories, current, current.ratings).tier;
        const previousTier = scoreParticipant(categories, previous, previous.ratings).tier;
        if (currentTier === previousTier) haptics.playSelection();
        else haptics.playLightImpact();
      }),
    [draft, categories, haptics],
  );

  return draft;
}
