import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CARD_FRAME } from '../../export/cardFrameLayout';
import type { ExportCard } from '../../export/cards';
import { describeCard } from '../../export/describeCard';
import { createThemedStyles, RADII, SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { CardImage } from './card/CardImage';

/** Keeps the controls below the preview in view on a short screen. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.535;

export function CardPreview({ card }: { card: ExportCard }): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const maxHeight = window.height * MAX_WINDOW_HEIGHT_FRACTION;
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
