import { formatScore, MAX_RATING, type CategoryStatistics } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SeriesMarker } from '../../../components/radar/SeriesMarker';
import { useIsLargeText } from '../../../hooks/layoutHooks';
import { createThemedStyles, MAX_PINNED_FONT_SCALE } from '../../../theme';
import { joinLabel } from '../../../translations/descriptions';
import { getText } from '../../../translations/getText';

interface CategoryRangeRowProps {
  name: string;
  /** Undefined when nobody rated the category. */
  statistics: CategoryStatistics | undefined;
  ownerRating: number | null;
}

function toPercentage(rating: number): DimensionValue {
  return `${(100 * rating) / MAX_RATING}%`;
}

/** One category's mean and range, drawn on a track from 0 to 10 beside the owner's rating. */
export function CategoryRangeRow({ name, statistics, ownerRating }: CategoryRangeRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const mean = formatScore(statistics?.mean ?? null);
  const range = statistics
    ? getText('group.range', { min: formatScore(statistics.min), max: formatScore(statistics.max) })
    : getText('group.noVotes');
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabel(name, statistics && getText('group.mean', { mean }), range)}
      style={styles.row}
    >
      <View style={styles.textRow}>
        <AppText variant="captionStrong" style={isLargeText ? styles.fullWidthName : styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {range}
        </AppText>
        <AppText variant="label" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.mean}>
          {mean}
        </AppText>
      </View>
      <View style={styles.track}>
        {statistics && (
          <View
            style={[
              styles.range,
              { left: toPercentage(statistics.min), width: toPercentage(statistics.max - statistics.min) },
            ]}
          />
        )}
        {ownerRating !== null && (
          <View style={[styles.marker, { left: toPercentage(ownerRating) }]}>
            <SeriesMarker variant="primary" />
          </View>
        )}
        {statistics && (
          <View style={[styles.marker, { left: toPercentage(statistics.mean) }]}>
            <SeriesMarker variant="secondary" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: 4 },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  name: { flex: 1 },
  fullWidthName: { width: '100%' },
  mean: { minWidth: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  range: {
    position: 'absolute',
    height: 6,
    borderRadius: 3,
    opacity: 0.4,
    backgroundColor: colors.secondarySeries,
  },
  // Centers the 10-point marker on its value and on the track.
  marker: { position: 'absolute', top: -2, marginLeft: -5 },
}));
