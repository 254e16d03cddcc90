import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CARD_FRAME } from '../../export/cardFrameLayout';
import type { ExportCard } from '../../export/cards';
import { describeCard } from '../../export/describeCard';
import { createThemedStyles, RADII, SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { CardImage } from './card/CardImage';

/** The header, the tabs, one row of controls and the footer, which stay in view on a short screen. */
const RESERVED_HEIGHT = 280;
/** In a split-screen window the content scrolls instead. */
const MIN_HEIGHT = 260;

export function CardPreview({ card }: { card: ExportCard }): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = Math.max(MIN_HEIGHT, window.height - insets.top - insets.bottom - RESERVED_HEIGHT);
  const width = Math.min(
    window.width - 2 * SCREEN_PADDING,
    (maxHeight * CARD_FRAME.width) / CARD_FRAME.height,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={getText('export.preview', { description: describeCard(card) })}
      style={styles.preview}
    >
      <CardImage card={card} width={width} />
      <View style={styles.outline} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { alignSelf: 'center', borderRadius: RADII.card, overflow: 'hidden' },
  // Separates the card's dark corner from the background of the dark scheme.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.gradientSurface,
  },
}));
