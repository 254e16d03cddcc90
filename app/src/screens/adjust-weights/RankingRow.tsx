import type { RerankedEntry } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ScoreWithTier } from '../../components/ScoreWithTier';
import { useIsLargeText } from '../../hooks/layoutHooks';
import { RankNumber } from '../../list-items/RankNumber';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import {
  describeRank,
  describeScore,
  describeScoreDetails,
  joinLabel,
} from '../../translations/descriptions';
import { getText } from '../../translations/getText';

function describeRankChange(rankChange: number): string | null {
  if (rankChange === 0) return null;
  return getText(rankChange > 0 ? 'adjustWeights.rankUp' : 'adjustWeights.rankDown', {
    distance: Math.abs(rankChange),
  });
}

function RankChange({ rankChange }: { rankChange: number }): ReactElement {
  const color = rankChange > 0 ? 'success' : 'danger';
  return (
    <View style={styles.rankChange}>
      <Icon name={rankChange > 0 ? 'menu-up' : 'menu-down'} size={20} color={color} />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {Math.abs(rankChange)}
      </AppText>
    </View>
  );
}

interface RankingRowProps {
  entry: RerankedEntry;
  categoryCount: number;
}

export function RankingRow({ entry, categoryCount }: RankingRowProps): ReactElement {
  const { participant, rank, rankChange, score, isTied, ratedCategoryCount } = entry;
  const isLargeText = useIsLargeText();
  const detail = describeScoreDetails({ isTied, ratedCategoryCount }, categoryCount);
  const label = joinLabel(
    describeRank(rank),
    participant.name,
    describeRankChange(rankChange),
    describeScore(score),
    detail,
  );
  return (
    <View accessible role="group" aria-label={label} style={[styles.container, !isLargeText && styles.row]}>
      <View style={[styles.row, !isLargeText && styles.fill]}>
        <RankNumber rank={rank} />
        <View style={styles.fill}>
          <AppText variant="headline" numberOfLines={isLargeText ? 1 : 2}>
            {participant.name}
          </AppText>
          {detail !== '' && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.row}>
        {rankChange !== 0 && <RankChange rankChange={rankChange} />}
        <ScoreWithTier score={score} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 12, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 10 },
  fill: { flex: 1 },
  rankChange: { flexDirection: 'row', alignItems: 'center', marginLeft: -8 },
});
