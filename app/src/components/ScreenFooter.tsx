import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowLayout } from '../hooks/layoutHooks';
import { BUTTON_HEIGHT, createThemedStyles, SCREEN_PADDING } from '../theme';

const VERTICAL_PADDING = 12;
const BUTTON_GAP = 8;
const MIN_ROW_WIDTH = 300;

/** Returns the height of a two-button footer, without the bottom inset. */
export function useFooterHeight(): number {
  const buttonsHeight = useIsNarrowLayout(MIN_ROW_WIDTH) ? 2 * BUTTON_HEIGHT + BUTTON_GAP : BUTTON_HEIGHT;
  return buttonsHeight + 2 * VERTICAL_PADDING;
}

/** A bottom bar with one or two buttons, side by side, or stacked at a large text size. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = useIsNarrowLayout(MIN_ROW_WIDTH);
  return (
    <View
      style={[styles.footer, !isStacked && styles.row, { paddingBottom: insets.bottom + VERTICAL_PADDING }]}
    >
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: BUTTON_GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: VERTICAL_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
