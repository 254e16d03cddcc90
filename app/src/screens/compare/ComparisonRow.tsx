import { formatScore, getRating, type Category } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SERIES_STYLES } from '../../components/radar/RadarPolygon';
import { WeightSuffix } from '../../components/WeightSuffix';
import { FONTS, MAX_PINNED_FONT_SCALE } from '../../theme';
import { describeRating, joinLabel } from '../../translations/descriptions';
import { SIDES, type ComparedPair, type Side } from './useComparedPair';

interface SideRatingProps {
  side: Side;
  rating: number | null;
  otherRating: number | null;
}

/** The higher of two ratings is bold and has its series' color. */
function SideRating({ side, rating, otherRating }: SideRatingProps): ReactElement {
  const isHigher = rating !== null && otherRating !== null && rating > otherRating;
  return (
    <AppText
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
      color={isHigher ? SERIES_STYLES[side].color : 'textSecondary'}
      style={[styles.rating, isHigher && styles.higherRating, side === 'secondary' && styles.rightRating]}
    >
      {formatScore(rating)}
    </AppText>
  );
}

export function ComparisonRow({
  category,
  title,
  pair,
}: {
  category: Category;
  title: string;
  pair: ComparedPair;
}): ReactElement {
  const getSideRating = (side: Side): number | null => getRating(pair[side].participant.ratings, category.id);
  const sideLabels = SIDES.map(
    (side) => `${pair[side].participant.name} ${describeRating(getSideRating(side))}`,
  );
  return (
    <View accessible aria-label={joinLabel(category.name, ...sideLabels)} style={styles.row}>
      <SideRating side="primary" rating={getSideRating('primary')} otherRating={getSideRating('secondary')} />
      <AppText style={styles.title}>
        {title}
        <WeightSuffix weight={category.weight} />
      </AppText>
      <SideRating
        side="secondary"
        rating={getSideRating('secondary')}
        otherRating={getSideRating('primary')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 14, paddingVertical: 11 },
  title: { flex: 1, textAlign: 'center' },
  rating: { flexShrink: 0, minWidth: 40, fontSize: 16, fontVariant: ['tabular-nums'] },
  higherRating: { fontFamily: FONTS.extraBold },
  rightRating: { textAlign: 'right' },
});
