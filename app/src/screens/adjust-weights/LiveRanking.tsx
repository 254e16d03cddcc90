import { rerankParticipants, type Category, type RankedEntry, type RerankedEntry } from '@rankshape/core';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { RankTransition } from '../../components/RankTransition';
import { VirtualList } from '../../components/VirtualList';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../translations/getText';
import { RankingRow } from './RankingRow';

function describeRanking(entries: RerankedEntry[]): string {
  return getText('adjustWeights.announcement', {
    name: entries[0]?.participant.name ?? '',
    count: entries.filter((entry) => entry.rankChange !== 0).length,
  });
}

interface LiveRankingProps {
  /** The categories with their adjusted weights. */
  categories: Category[];
  /** The rated participants, ranked by the saved weights. */
  baselineEntries: RankedEntry[];
  unratedCount: number;
}

export function LiveRanking({ categories, baselineEntries, unratedCount }: LiveRankingProps): ReactElement {
  const entries = useMemo(
    () => rerankParticipants(categories, baselineEntries),
    [categories, baselineEntries],
  );
  useAnnouncement(describeRanking(entries));
  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.participant.id}
      renderItem={({ item, index }) => (
        <RankTransition participantId={item.participant.id} index={index}>
          <CardSegment index={index} count={entries.length}>
            <RankingRow entry={item} categoryCount={categories.length} />
          </CardSegment>
        </RankTransition>
      )}
      ListFooterComponent={
        unratedCount > 0 ? (
          <AppText variant="caption" color="textSecondary" style={styles.unratedNote}>
            {getText('tiers.unrated', { count: unratedCount })}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ unratedNote: { paddingTop: 12, textAlign: 'center' } });
