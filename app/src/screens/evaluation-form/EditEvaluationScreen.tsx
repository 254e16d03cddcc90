import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormFooter } from '../../components/FormFooter';
import { FormScrollView } from '../../components/FormScrollView';
import { getRubricIcon } from '../../components/getRubricIcon';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ActionRow } from '../../list-items/ActionRow';
import { DeleteEvaluationDialog } from '../../modals/DeleteEvaluationDialog';
import { DiscardChangesDialog } from '../../modals/DiscardChangesDialog';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { updateEvaluationText, type EvaluationText } from '../../store/evaluationActions';
import { useEvaluation, useRuntime } from '../../store/hooks';
import { joinDetails } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { EvaluationFields, isEvaluationTextValid } from './EvaluationFields';

export function EditEvaluationScreen({ navigation, route }: ScreenProps<'EditEvaluation'>): ReactElement {
  const { evaluationId } = route.params;
  const runtime = useRuntime();
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const [text, setText] = useState<EvaluationText>({ title: evaluation.title, note: evaluation.note });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const leaveGuard = useLeaveGuard(text.title !== evaluation.title || text.note !== evaluation.note);

  function submitForm(): void {
    setIsSubmitted(true);
    if (!isEvaluationTextValid(text)) return;
    updateEvaluationText(runtime, evaluationId, text);
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  function returnToList(): void {
    leaveGuard.allowLeave();
    navigation.popToTop();
  }

  return (
    <Screen header={<GradientHeader leaveButton="close" title={getText('evaluationForm.editTitle')} />}>
      <FormScrollView>
        <EvaluationFields text={text} onChange={setText} isSubmitted={isSubmitted} />
        <Section title={getText('evaluationForm.rubric')}>
          <Card>
            <ActionRow
              icon={getRubricIcon(rubric)}
              title={getText('evaluationForm.editRubric')}
              subtitle={joinDetails(
                rubric.name,
                getText('common.categoryCount', { count: rubric.categories.length }),
              )}
              hasChevron
              onPress={() =>
                navigation.navigate('RubricEditor', { mode: 'edit', rubricId: rubric.id, evaluationId })
              }
            />
          </Card>
        </Section>
        <Button
          variant="dangerSecondary"
          icon="trash-can-outline"
          label={getText('deleteEvaluation.action')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </FormScrollView>
      <FormFooter>
        <Button label={getText('evaluationForm.save')} onPress={submitForm} />
      </FormFooter>
      <DiscardChangesDialog leaveGuard={leaveGuard} />
      {isConfirmingDelete && (
        <DeleteEvaluationDialog
          evaluationId={evaluationId}
          onClose={() => setIsConfirmingDelete(false)}
          onDelete={returnToList}
        />
      )}
    </Screen>
  );
}
