import { formatScore, getRatingValues } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { MiniRadar } from '../../../components/radar/MiniRadar';
import { Touchable } from '../../../components/Touchable';
import { useIsCompactLayout } from '../../../hooks/layoutHooks';
import { createThemedStyles, RADII } from '../../../theme';
import { getText } from '../../../translations/getText';
import { describeLeaderboardItem, type LeaderboardItemProps } from './leaderboardItem';
import { SortValue } from './SortValue';

function describeLead(score: number | null, secondScore: number | null): string {
  if (score === null || secondScore === null || score === secondScore) return getText('evaluations.leader');
  return getText('leaderboard.leadsBy', { margin: formatScore(score - secondScore) });
}

export function LeaderCard(props: LeaderboardItemProps & { secondScore: number | null }): ReactElement {
  const { item, secondScore, categories, sortCategory, onPress } = props;
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { participant } = item.overallEntry;
  const { detail, label } = describeLeaderboardItem(props);
  const lead = describeLead(item.score, secondScore);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={lead}
      onPress={() => onPress(participant.id)}
      style={styles.card}
    >
      <View style={styles.text}>
        <View style={styles.leadRow}>
          <Icon name="trophy" size={14} color="accent" />
          <AppText variant="overline" color="accent" style={styles.lead}>
            {lead}
          </AppText>
        </View>
        <AppText variant="title" numberOfLines={4}>
          {participant.name}
        </AppText>
        <SortValue value={item.score} isRating={sortCategory !== undefined} isLarge />
        {detail !== '' && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <MiniRadar values={getRatingValues(categories, participant.ratings)} size={isCompact ? 84 : 104} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, gap: 2 },
  leadRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  lead: { flex: 1 },
}));
