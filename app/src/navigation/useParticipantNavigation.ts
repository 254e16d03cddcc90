import { MAX_PARTICIPANT_COUNT } from '@rankshape/core';
import { useCallback } from 'react';
import { useShowSnackbar } from '../modals/SnackbarHost';
import { useRuntime } from '../store/hooks';
import { getEvaluationWithRubric } from '../store/selectors';
import { getText } from '../translations/getText';
import { useAppNavigation } from './useAppNavigation';

interface ParticipantNavigation {
  /** Has a stable identity, for memoized rows. */
  openParticipant: (participantId: string) => void;
  /** At the participant limit, shows a message instead. */
  openNewParticipant: () => void;
}

/** Called from the participant editor, both functions reuse that screen. */
export function useParticipantNavigation(
  evaluationId: string,
  isIncompleteOnly = false,
): ParticipantNavigation {
  const navigation = useAppNavigation();
  const { store, services } = useRuntime();
  const showSnackbar = useShowSnackbar();

  const openParticipant = useCallback(
    (participantId: string) =>
      navigation.navigate('ParticipantEditor', { evaluationId, participantId, isIncompleteOnly }),
    [navigation, evaluationId, isIncompleteOnly],
  );

  function openNewParticipant(): void {
    const { participants } = getEvaluationWithRubric(store.getState(), evaluationId).evaluation;
    if (participants.length >= MAX_PARTICIPANT_COUNT) {
      showSnackbar({ message: getText('participants.limitReached', { max: MAX_PARTICIPANT_COUNT }) });
      return;
    }
    // A pending Undo could otherwise reach the limit before the new participant is saved.
    showSnackbar(null);
    openParticipant(services.random.createId());
  }

  return { openParticipant, openNewParticipant };
}
