import { useState, type ReactElement } from 'react';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import type { RubricReference } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore, useRuntime } from '../../store/hooks';
import { createRubric } from '../../store/rubricActions';
import { findRubricOrStarter } from '../../store/selectors';
import { getText } from '../../translations/getText';
import { createInitialDraft } from './initialDraft';
import { RubricForm } from './RubricForm';
import { useRubricForm } from './useRubricForm';

interface NewRubricFormProps {
  /** The rubric or starter to duplicate. */
  template?: RubricReference;
  isForNewEvaluation?: boolean;
}

export function NewRubricForm({ template = {}, isForNewEvaluation }: NewRubricFormProps): ReactElement {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();
  const source = useAppStore((state) => findRubricOrStarter(state, template.rubricId, template.starterKey));
  const [initialDraft] = useState(() => createInitialDraft(runtime, source));
  const form = useRubricForm(initialDraft);

  function saveRubric(): void {
    const rubric = createRubric(runtime, form.draft, source?.starterKey ?? null);
    form.leaveGuard.allowLeave();
    if (isForNewEvaluation) {
      navigation.popTo('NewEvaluation', { rubricId: rubric.id });
    } else {
      navigation.popTo('Tabs', { screen: 'Rubrics' });
      showSnackbar({ message: getText('rubricSave.created', { name: rubric.name }) });
    }
  }

  return <RubricForm title={getText('evaluationForm.newRubric')} form={form} onSubmit={saveRubric} />;
}
