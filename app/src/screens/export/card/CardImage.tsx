import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../../components/BrandMark';
import { Gradient } from '../../../components/Gradient';
import { CARD_FRAME } from '../../../export/cardFrameLayout';
import type { ExportCard } from '../../../export/cards';
import { ColorSchemeContext } from '../../../theme';
import { getText } from '../../../translations/getText';
import { CardText } from './CardText';
import { TierListBody } from './TierListBody';
import { TopFiveBody } from './TopFiveBody';

/** In em. */
const LETTER_SPACING = { overline: 0.06, title: -0.02 };

/** Draws `card` at its fixed layout size and scales it to `width`, so line breaks are the same at every width. */
export const CardImage = memo(function CardImage({
  card,
  width,
}: {
  card: ExportCard;
  width: number;
}): ReactElement {
  const { body, footnote } = card;
  const { overline, title } = card.frame;
  const scale = width / CARD_FRAME.width;
  return (
    <ColorSchemeContext value="dark">
      <View aria-hidden style={[styles.bounds, { width, height: CARD_FRAME.height * scale }]}>
        <Gradient style={StyleSheet.absoluteFill} />
        <View style={[styles.frame, { transform: [{ scale }] }]}>
          <View style={styles.heading}>
            <CardText
              color="gradientSeries"
              fontSize={overline.fontSize}
              style={{ letterSpacing: overline.fontSize * LETTER_SPACING.overline }}
            >
              {overline.text}
            </CardText>
            <CardText
              variant="display"
              fontSize={title.fontSize}
              style={{ letterSpacing: title.fontSize * LETTER_SPACING.title }}
            >
              {title.text}
            </CardText>
          </View>
          {body.kind === 'topFive' ? <TopFiveBody {...body} /> : <TierListBody {...body} />}
          <View style={styles.footer}>
            <BrandMark size={CARD_FRAME.footerHeight} />
            <CardText fontSize={17} style={styles.brand}>
              {getText('common.appName')}
            </CardText>
            <CardText variant="body" color="onGradientSecondary" fontSize={15}>
              {footnote}
            </CardText>
          </View>
        </View>
      </View>
    </ColorSchemeContext>
  );
});

const styles = StyleSheet.create({
  bounds: { overflow: 'hidden' },
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: CARD_FRAME.width,
    height: CARD_FRAME.height,
    padding: CARD_FRAME.padding,
    gap: CARD_FRAME.gap,
    transformOrigin: 'left top',
  },
  heading: { gap: CARD_FRAME.titleGap },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, height: CARD_FRAME.footerHeight },
  brand: { flex: 1 },
});
