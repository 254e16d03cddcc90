import { formatScore } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ScoreWithTier } from '../../../components/ScoreWithTier';
import { MAX_PINNED_FONT_SCALE } from '../../../theme';
import { getText } from '../../../translations/getText';

interface SortValueProps {
  value: number | null;
  /** Whether `value` is a category's rating, which has no tier, rather than the overall score. */
  isRating: boolean;
  isLarge?: boolean;
}

export function SortValue({ value, isRating, isLarge = false }: SortValueProps): ReactElement {
  if (!isRating) return <ScoreWithTier score={value} isLarge={isLarge} />;
  return (
    <View style={styles.row}>
      <AppText variant={isLarge ? 'scoreLarge' : 'score'} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {formatScore(value)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {getText('leaderboard.outOfTen')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'baseline', gap: 4 } });
