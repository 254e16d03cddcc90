import { MAX_RATING, MAX_SCORE } from '@rankshape/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ProportionBar } from '../../../components/ProportionBar';
import { Touchable } from '../../../components/Touchable';
import { RankNumber } from '../../../list-items/RankNumber';
import { describeLeaderboardItem, type LeaderboardItemProps } from './leaderboardItem';
import { SortValue } from './SortValue';

export const LeaderboardRow = memo(function LeaderboardRow(props: LeaderboardItemProps): ReactElement {
  const { item, sortCategory, onPress } = props;
  const { participant } = item.overallEntry;
  const { detail, label } = describeLeaderboardItem(props);
  return (
    <Touchable aria-label={label} onPress={() => onPress(participant.id)} style={styles.row}>
      <RankNumber rank={item.rank} />
      <View style={styles.content}>
        <View style={styles.nameRow}>
          <AppText variant="headline" numberOfLines={3} style={styles.text}>
            {participant.name}
          </AppText>
          {detail !== '' && (
            <AppText variant="caption" color="textSecondary" style={styles.text}>
              {detail}
            </AppText>
          )}
        </View>
        {item.score !== null && (
          <ProportionBar fraction={item.score / (sortCategory ? MAX_RATING : MAX_SCORE)} />
        )}
      </View>
      <SortValue value={item.score} isRating={sortCategory !== undefined} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  content: { flex: 1, gap: 4 },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  text: { flexShrink: 1 },
});
