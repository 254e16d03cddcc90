import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/FieldMessage';
import { FormFooter } from '../../components/FormFooter';
import { FormScrollView } from '../../components/FormScrollView';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { DiscardChangesDialog } from '../../modals/DiscardChangesDialog';
import type { RubricReference, ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { createEvaluation, type EvaluationText } from '../../store/evaluationActions';
import { useAppStore, useRuntime } from '../../store/hooks';
import { markStarterSeen } from '../../store/seenStarters';
import { findRubricOrStarter } from '../../store/selectors';
import { getText } from '../../translations/getText';
import { EvaluationFields, isEvaluationTextValid } from './EvaluationFields';
import { OwnRubricOptions } from './OwnRubricOptions';
import { StarterOptions } from './StarterOptions';

export function NewEvaluationScreen({ navigation, route }: ScreenProps<'NewEvaluation'>): ReactElement {
  const { rubricId, starterKey } = route.params;
  const runtime = useRuntime();
  const selectedRubric = useAppStore((state) => findRubricOrStarter(state, rubricId, starterKey));
  const [text, setText] = useState<EvaluationText>({ title: '', note: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const leaveGuard = useLeaveGuard(text.title.trim() !== '' || text.note.trim() !== '');
  const scrollViewRef = useRef<ComponentRef<typeof FormScrollView>>(null);

  function selectRubric(reference: RubricReference): void {
    Keyboard.dismiss();
    navigation.replaceParams(reference);
    if (reference.starterKey) markStarterSeen(runtime, reference.starterKey);
  }

  function submitForm(): void {
    setIsSubmitted(true);
    if (!selectedRubric || !isEvaluationTextValid(text)) {
      scrollViewRef.current?.scrollTo({ y: 0 });
      return;
    }
    const evaluationId = createEvaluation(runtime, text, selectedRubric);
    leaveGuard.allowLeave();
    // Back then leads to the Evaluations tab, also when the form was opened from a starter.
    navigation.popTo('Tabs', { screen: 'Evaluations' });
    navigation.navigate('EvaluationDetail', { evaluationId });
  }

  return (
    <Screen header={<GradientHeader leaveButton="close" title={getText('evaluations.new')} />}>
      <FormScrollView ref={scrollViewRef}>
        <EvaluationFields text={text} onChange={setText} isSubmitted={isSubmitted} autoFocus />
        {isSubmitted && !selectedRubric && <FieldMessage message={getText('evaluationForm.rubricMissing')} />}
        <OwnRubricOptions selectedRubricId={rubricId} onSelect={selectRubric} />
        <StarterOptions selectedStarterKey={starterKey} onSelect={selectRubric} />
      </FormScrollView>
      <FormFooter>
        <Button label={getText('evaluationForm.create')} onPress={submitForm} />
      </FormFooter>
      <DiscardChangesDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}
