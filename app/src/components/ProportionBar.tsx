import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

/** A decorative bar, filled to `fraction` from 0 to 1. */
export function ProportionBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.accent },
}));
