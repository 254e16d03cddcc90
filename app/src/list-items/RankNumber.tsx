import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { MAX_PINNED_FONT_SCALE } from '../theme';

/** The leading column of a ranked row. It is blank for an unranked participant. */
export function RankNumber({ rank }: { rank: number | null }): ReactElement {
  return (
    <AppText
      variant="label"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      style={styles.rank}
    >
      {rank}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
