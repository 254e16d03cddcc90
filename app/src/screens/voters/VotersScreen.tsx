import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { GradientHeader } from '../../components/GradientHeader';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import type { ScreenProps } from '../../navigation/routes';
import { describeVoteCount } from '../../sharing/sharingDescriptions';
import { useVoteCache } from '../../sharing/useVoteCache';
import { useVoteSync } from '../../sharing/useVoteSync';
import { useEvaluation } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { buildVoterItems } from './voterItems';
import { VoterRow } from './VoterRow';
import { VoterSheet } from './VoterSheet';

export function VotersScreen({ route }: ScreenProps<'Voters'>): ReactElement {
  const { evaluationId } = route.params;
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const { cache, isLoading } = useVoteCache(evaluationId);
  const voters = useMemo(() => (cache ? buildVoterItems(cache) : []), [cache]);
  const [selectedVoteId, setSelectedVoteId] = useState<string>();
  const selectedVoter = voters.find((voter) => voter.id === selectedVoteId);
  useVoteSync(evaluationId, true);

  const summary = (
    <View style={styles.summary}>
      <AppText role="heading" variant="title">
        {describeVoteCount(cache)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {getText('voters.hint')}
      </AppText>
    </View>
  );
  const emptyState = (
    <EmptyState
      illustration={<IconTile name="account-group-outline" />}
      title={getText('voters.emptyTitle')}
      message={getText('voters.emptyMessage')}
    />
  );

  return (
    <Screen header={<GradientHeader leaveButton="back" title={getText('voters.title')} />}>
      <VirtualList
        hasBottomInset
        data={voters}
        keyExtractor={(voter) => voter.id}
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={voters.length}>
            <VoterRow voter={item} evaluation={evaluation} rubric={rubric} onPress={setSelectedVoteId} />
          </CardSegment>
        )}
        ListHeaderComponent={voters.length > 0 ? summary : null}
        ListEmptyComponent={isLoading ? null : emptyState}
      />
      {selectedVoter && (
        <VoterSheet
          voter={selectedVoter}
          evaluation={evaluation}
          rubric={rubric}
          onDismiss={() => setSelectedVoteId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: 12 } });
