import type { ReactElement } from 'react';
import { deleteEvaluation } from '../store/evaluationActions';
import { useEvaluation, useRuntime } from '../store/hooks';
import { getText } from '../translations/getText';
import { ConfirmDialog } from './ConfirmDialog';

interface DeleteEvaluationDialogProps {
  evaluationId: string;
  onClose: () => void;
  /** Called after the deletion. */
  onDelete?: () => void;
}

export function DeleteEvaluationDialog({
  evaluationId,
  onClose,
  onDelete,
}: DeleteEvaluationDialogProps): ReactElement {
  const runtime = useRuntime();
  const { evaluation } = useEvaluation(evaluationId);

  function handleConfirm(): void {
    deleteEvaluation(runtime, evaluationId);
    onClose();
    onDelete?.();
  }

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={getText('deleteEvaluation.title')}
      message={getText('deleteEvaluation.message', { title: evaluation.title })}
      confirmLabel={getText('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
