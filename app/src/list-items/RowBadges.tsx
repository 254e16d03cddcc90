import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../hooks/layoutHooks';

/** `Pill`s below a `ListRow`, aligned with the text that follows its 44-point leading element. */
export function RowBadges({ children }: { children: ReactNode }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return <View style={[styles.badges, isNarrow && styles.narrowBadges]}>{children}</View>;
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: -6,
    paddingLeft: 70,
    paddingRight: 10,
    paddingBottom: 12,
  },
  narrowBadges: { paddingLeft: 62 },
});
