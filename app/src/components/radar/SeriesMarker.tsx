import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../../theme';
import { SERIES_STYLES, type SeriesVariant } from './RadarPolygon';

const MARKER_SIZE = 10;

/** A legend symbol with the color and shape of a series' markers. */
export function SeriesMarker({ variant }: { variant: SeriesVariant }): ReactElement {
  const colors = useColors();
  const { color, markerShape } = SERIES_STYLES[variant];
  const borderRadius = markerShape === 'circle' ? MARKER_SIZE / 2 : 0;
  return (
    <View style={{ width: MARKER_SIZE, height: MARKER_SIZE, borderRadius, backgroundColor: colors[color] }} />
  );
}
