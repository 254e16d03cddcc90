import { formatScore, getTier } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, type ColorName } from '../theme';
import { describeScore } from '../translations/descriptions';
import { AppText } from './AppText';
import { TierBadge } from './TierBadge';

interface ScoreWithTierProps {
  score: number | null;
  isLarge?: boolean;
  color?: ColorName;
  /** Set unless an enclosing button's label already states the score. */
  isAccessible?: boolean;
}

export function ScoreWithTier({
  score,
  isLarge = false,
  color,
  isAccessible = false,
}: ScoreWithTierProps): ReactElement {
  return (
    <View
      {...(isAccessible && { accessible: true, role: 'img', 'aria-label': describeScore(score) })}
      style={styles.row}
    >
      <AppText
        variant={isLarge ? 'scoreLarge' : 'score'}
        color={color}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      >
        {formatScore(score)}
      </AppText>
      <TierBadge tier={score === null ? null : getTier(score)} size={isLarge ? 32 : 28} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 10 } });
