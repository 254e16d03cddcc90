import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RadarIllustration } from '../../components/radar/RadarIllustration';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';

interface NoRatingsStateProps {
  evaluationId: string;
  rubricId: string;
}

export function NoRatingsState({ evaluationId, rubricId }: NoRatingsStateProps): ReactElement {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
      <EmptyState
        illustration={<RadarIllustration size={120} />}
        title={getText('adjustWeights.emptyTitle')}
        message={getText('adjustWeights.emptyMessage')}
      >
        <Button
          label={getText('adjustWeights.rate')}
          onPress={() => navigation.popTo('EvaluationDetail', { evaluationId, segment: 'participants' })}
        />
        <Button
          variant="secondary"
          label={getText('evaluationForm.editRubric')}
          onPress={() => navigation.replace('RubricEditor', { mode: 'edit', rubricId, evaluationId })}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING } });
