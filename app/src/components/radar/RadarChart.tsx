import { getRatingValues, type Category, type RadarLayout, type Ratings } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { describeRatings } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { RADAR_MARKER_RADIUS, RadarFrame } from './RadarFrame';
import { RadarPolygon, type SeriesVariant } from './RadarPolygon';

export interface RadarSeries {
  name: string;
  ratings: Ratings;
  variant: SeriesVariant;
}

interface RadarChartProps {
  categories: Category[];
  /** From `useRadarLayout`. When `layout.isNumbered`, the caller numbers its category rows to match. */
  layout: RadarLayout;
  series: RadarSeries[];
}

export function RadarChart({ categories, layout, series }: RadarChartProps): ReactElement {
  const description = series
    .map(({ name, ratings }) => `${name}: ${describeRatings(categories, ratings)}`)
    .join('. ');
  return (
    <View accessible role="img" aria-label={getText('radar.label', { description })}>
      <RadarFrame layout={layout} isOnGradient={series[0]?.variant === 'gradient'}>
        {series.map(({ ratings, variant }) => (
          <RadarPolygon
            key={variant}
            values={getRatingValues(categories, ratings)}
            radius={layout.radius}
            variant={variant}
            markerRadius={RADAR_MARKER_RADIUS}
          />
        ))}
      </RadarFrame>
    </View>
  );
}
