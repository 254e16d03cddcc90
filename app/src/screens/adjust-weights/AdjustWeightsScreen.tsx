import { rankParticipants, updateCategory } from '@rankshape/core';
import isEqual from 'fast-deep-equal';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import { DiscardChangesDialog } from '../../modals/DiscardChangesDialog';
import { RubricSaveDialog } from '../../modals/RubricSaveDialog';
import { useRubricSave } from '../../modals/useRubricSave';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useEvaluation } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { LiveRanking } from './LiveRanking';
import { NoRatingsState } from './NoRatingsState';
import { WeightsPanel } from './WeightsPanel';

export function AdjustWeightsScreen({ navigation, route }: ScreenProps<'AdjustWeights'>): ReactElement {
  const { evaluationId } = route.params;
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const [categories, setCategories] = useState(rubric.categories);
  const baselineEntries = useMemo(
    () => rankParticipants(rubric.categories, evaluation.participants).filter(({ score }) => score !== null),
    [rubric.categories, evaluation.participants],
  );
  const hasChanges = !isEqual(categories, rubric.categories);
  const leaveGuard = useLeaveGuard(hasChanges);
  const rubricSave = useRubricSave({
    rubric,
    draft: { name: rubric.name, categories },
    evaluationId,
    onSaved: () => {
      leaveGuard.allowLeave();
      navigation.goBack();
    },
  });

  function setWeight(categoryId: string, weight: number): void {
    setCategories((current) => updateCategory(current, categoryId, { weight }));
  }

  const header = <GradientHeader leaveButton="close" title={getText('leaderboard.adjustWeights')} />;
  if (baselineEntries.length === 0) {
    return (
      <Screen header={header}>
        <NoRatingsState evaluationId={evaluationId} rubricId={rubric.id} />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <View style={styles.content}>
        <LiveRanking
          categories={categories}
          baselineEntries={baselineEntries}
          unratedCount={evaluation.participants.length - baselineEntries.length}
        />
        <WeightsPanel categories={categories} onChangeWeight={setWeight} />
      </View>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={getText('adjustWeights.reset')}
          isDisabled={!hasChanges}
          onPress={() => setCategories(rubric.categories)}
        />
        <Button
          label={getText('adjustWeights.save')}
          isDisabled={!hasChanges}
          onPress={rubricSave.startSave}
        />
      </ScreenFooter>
      <RubricSaveDialog rubricSave={rubricSave} />
      <DiscardChangesDialog leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
