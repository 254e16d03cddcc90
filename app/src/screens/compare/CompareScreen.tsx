import { rankParticipants } from '@rankshape/core';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GradientHeader } from '../../components/GradientHeader';
import { RadarIllustration } from '../../components/radar/RadarIllustration';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useParticipantNavigation } from '../../navigation/useParticipantNavigation';
import { useEvaluation } from '../../store/hooks';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { Comparison } from './Comparison';
import { useComparedPair } from './useComparedPair';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  const insets = useSafeAreaInsets();
  const { evaluation, rubric } = useEvaluation(route.params.evaluationId);
  const { openNewParticipant } = useParticipantNavigation(evaluation.id);
  const entries = useMemo(
    () => rankParticipants(rubric.categories, evaluation.participants),
    [rubric, evaluation],
  );
  const { pair, selectEntry } = useComparedPair(entries);
  return (
    <Screen header={<GradientHeader leaveButton="back" title={getText('leaderboard.compare')} />}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: SCREEN_PADDING + insets.bottom }]}>
        {pair ? (
          <Comparison categories={rubric.categories} entries={entries} pair={pair} onSelect={selectEntry} />
        ) : (
          <EmptyState
            illustration={<RadarIllustration size={140} />}
            title={getText('compare.emptyTitle')}
            message={getText('compare.emptyMessage')}
          >
            <Button icon="plus" label={getText('participants.add')} onPress={openNewParticipant} />
          </EmptyState>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING, gap: 12 } });
