import type { Rubric } from '@rankshape/core';
import type { ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { ActionRow } from '../../list-items/ActionRow';
import { Sheet } from '../../modals/Sheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getText } from '../../translations/getText';

interface RubricOptionsSheetProps {
  rubric: Rubric;
  onRequestDelete: (rubric: Rubric) => void;
  onClose: () => void;
}

export function RubricOptionsSheet({
  rubric,
  onRequestDelete,
  onClose,
}: RubricOptionsSheetProps): ReactElement {
  const { navigate } = useAppNavigation();
  const rubricId = rubric.id;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={rubric.name} onDismiss={onClose}>
      <CardGroup>
        <ActionRow
          icon="plus"
          title={getText('rubrics.use')}
          onPress={() => closeAndRun(() => navigate('NewEvaluation', { rubricId }))}
        />
        <ActionRow
          icon="pencil-outline"
          title={getText('evaluationForm.editRubric')}
          onPress={() => closeAndRun(() => navigate('RubricEditor', { mode: 'edit', rubricId }))}
        />
        <ActionRow
          icon="content-copy"
          title={getText('rubrics.duplicate')}
          onPress={() =>
            closeAndRun(() => navigate('RubricEditor', { mode: 'create', template: { rubricId } }))
          }
        />
        <ActionRow
          icon="trash-can-outline"
          tone="danger"
          title={getText('common.delete')}
          onPress={() => closeAndRun(() => onRequestDelete(rubric))}
        />
      </CardGroup>
    </Sheet>
  );
}
