import type { Rubric } from '@rankshape/core';
import type { ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { getRubricIcon } from '../../components/getRubricIcon';
import { ActionRow } from '../../list-items/ActionRow';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import { Dialog } from '../../modals/Dialog';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore, useRuntime } from '../../store/hooks';
import { deleteRubric } from '../../store/rubricActions';
import { getEvaluationsUsingRubric, hasUnreadableEvaluation } from '../../store/selectors';
import { getText } from '../../translations/getText';

interface DeleteRubricDialogProps {
  rubric: Rubric;
  onClose: () => void;
}

/** Asks for confirmation, or explains why `rubric` cannot be deleted. */
export function DeleteRubricDialog({ rubric, onClose }: DeleteRubricDialogProps): ReactElement {
  const { id, name } = rubric;
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const evaluations = useAppStore((state) => getEvaluationsUsingRubric(state, id));
  const isUsageUnknown = useAppStore(hasUnreadableEvaluation);
  const okButton = { label: getText('common.ok'), onPress: onClose };

  function openEvaluation(evaluationId: string): void {
    onClose();
    navigation.navigate('EvaluationDetail', { evaluationId });
  }

  function handleConfirm(): void {
    deleteRubric(runtime, id);
    onClose();
  }

  if (evaluations.length > 0) {
    return (
      <Dialog
        icon="lock-outline"
        title={getText('deleteRubric.inUseTitle')}
        message={getText('deleteRubric.inUseMessage', { name, count: evaluations.length })}
        buttons={[okButton]}
        onDismiss={onClose}
      >
        <CardGroup>
          {evaluations.map((evaluation) => (
            <ActionRow
              key={evaluation.id}
              icon={getRubricIcon(rubric)}
              title={evaluation.title}
              subtitle={getText('common.participantCount', { count: evaluation.participants.length })}
              hasChevron
              onPress={() => openEvaluation(evaluation.id)}
            />
          ))}
        </CardGroup>
      </Dialog>
    );
  }

  if (isUsageUnknown) {
    return (
      <Dialog
        icon="lock-outline"
        title={getText('deleteRubric.unreadableTitle')}
        message={getText('deleteRubric.unreadableMessage', { name })}
        buttons={[okButton]}
        onDismiss={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={getText('deleteRubric.title')}
      message={getText('deleteRubric.message', { name })}
      confirmLabel={getText('common.delete')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
