import { useState, type ReactElement } from 'react';
import { RubricSaveDialog } from '../../modals/RubricSaveDialog';
import { useRubricSave } from '../../modals/useRubricSave';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useRuntime } from '../../store/hooks';
import { getRubric } from '../../store/rubricActions';
import { getText } from '../../translations/getText';
import { RubricForm } from './RubricForm';
import { useRubricForm } from './useRubricForm';

interface EditRubricFormProps {
  rubricId: string;
  /** The evaluation that the editor was opened from. */
  evaluationId?: string;
}

export function EditRubricForm({ rubricId, evaluationId }: EditRubricFormProps): ReactElement {
  const navigation = useAppNavigation();
  const { store } = useRuntime();
  const [rubric] = useState(() => getRubric(store.getState(), rubricId));
  const form = useRubricForm({ name: rubric.name, categories: rubric.categories });

  function closeEditor(): void {
    form.leaveGuard.allowLeave();
    navigation.goBack();
  }

  const rubricSave = useRubricSave({ rubric, draft: form.draft, evaluationId, onSaved: closeEditor });
  return (
    <>
      <RubricForm
        title={getText('evaluationForm.editRubric')}
        form={form}
        onSubmit={form.hasChanges ? rubricSave.startSave : closeEditor}
      />
      <RubricSaveDialog rubricSave={rubricSave} />
    </>
  );
}
