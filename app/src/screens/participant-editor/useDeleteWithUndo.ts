import { useShowSnackbar } from '../../modals/SnackbarHost';
import { useRuntime } from '../../store/hooks';
import {
  deleteParticipant,
  restoreParticipant,
  type DeletedParticipant,
} from '../../store/participantActions';
import { getText } from '../../translations/getText';

/** Returns a function that deletes the participant and offers Undo in a snackbar. */
export function useDeleteWithUndo(evaluationId: string, participantId: string): () => void {
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();

  function undoDeletion(deletion: DeletedParticipant): void {
    const isRestored = restoreParticipant(runtime, evaluationId, deletion);
    if (!isRestored)
      showSnackbar({ message: getText('editor.restoreFailed', { name: deletion.participant.name }) });
  }

  return () => {
    const deletion = deleteParticipant(runtime, evaluationId, participantId);
    if (!deletion) return;
    showSnackbar({
      message: getText('editor.deleted', { name: deletion.participant.name }),
      action: { label: getText('common.undo'), onPress: () => undoDeletion(deletion) },
    });
  };
}
