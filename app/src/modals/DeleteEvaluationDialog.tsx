import type { ReactElement } from 'react';
import { AppText } from '../components/AppText';
import { deleteEvaluationWithShare } from '../sharing/shareActions';
import { useActiveShare } from '../sharing/useActiveShare';
import { useEvaluation, useRuntime } from '../store/hooks';
import { getText } from '../translations/getText';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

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
  const share = useActiveShare(evaluationId);
  const content = {
    icon: 'trash-can-outline',
    title: getText('deleteEvaluation.title'),
    message: getText('deleteEvaluation.message', { title: evaluation.title }),
  } as const;

  function handleConfirm(options = { shouldKeepSharedCopy: false }): void {
    deleteEvaluationWithShare(runtime, evaluationId, options);
    onClose();
    onDelete?.();
  }

  if (!share || share.isGone) {
    return (
      <ConfirmDialog
        {...content}
        confirmLabel={getText('common.delete')}
        onConfirm={() => handleConfirm()}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      {...content}
      tone="danger"
      onDismiss={onClose}
      buttons={[
        {
          label: getText('deleteSharedEvaluation.deleteBoth'),
          variant: 'danger',
          onPress: () => handleConfirm(),
        },
        {
          label: getText('deleteSharedEvaluation.keepCopy'),
          variant: 'dangerSecondary',
          onPress: () => handleConfirm({ shouldKeepSharedCopy: true }),
        },
        { label: getText('common.cancel'), variant: 'secondary', onPress: onClose },
      ]}
    >
      <AppText>{getText('deleteSharedEvaluation.question')}</AppText>
    </Dialog>
  );
}
