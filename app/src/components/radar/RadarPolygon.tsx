import {
  buildMarkersPath,
  buildPolygonPath,
  buildSpokesPath,
  getRingPoints,
  getValuePoints,
  type MarkerShape,
} from '@rankshape/core';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useColors, type ColorName } from '../../theme';

/** `primary` is the owner's series, `secondary` the group's or a comparison, and `gradient` any on the gradient. */
export type SeriesVariant = 'primary' | 'secondary' | 'gradient';

export const SERIES_STYLES: Record<
  SeriesVariant,
  { color: ColorName; markerColor: ColorName; markerShape: MarkerShape }
> = {
  primary: { color: 'accent', markerColor: 'accent', markerShape: 'circle' },
  secondary: { color: 'secondarySeries', markerColor: 'secondarySeries', markerShape: 'square' },
  gradient: { color: 'gradientSeries', markerColor: 'onGradient', markerShape: 'circle' },
};

interface RadarPolygonProps {
  values: (number | null)[];
  radius: number;
  variant: SeriesVariant;
  /** 0 draws the polygon alone. */
  markerRadius: number;
}

/** One series. An unrated axis is plotted at 0, with a dashed marker and a dashed spoke. */
export function RadarPolygon({ values, radius, variant, markerRadius }: RadarPolygonProps): ReactElement {
  const colors = useColors();
  const { color, markerColor, markerShape } = SERIES_STYLES[variant];
  const points = getValuePoints(values, radius);
  const polygon = (
    <Path
      d={buildPolygonPath(points)}
      fill={colors[color]}
      fillOpacity={0.22}
      stroke={colors[color]}
      strokeWidth={markerRadius > 0 ? 2.25 : 1.5}
      strokeLinejoin="round"
    />
  );
  if (markerRadius === 0) return polygon;

  const ratedPoints = points.filter((_, axisIndex) => values[axisIndex] !== null);
  const unratedVertices = getRingPoints(values.length, radius).filter(
    (_, axisIndex) => values[axisIndex] === null,
  );
  return (
    <>
      {unratedVertices.length > 0 && (
        <>
          <Path
            d={buildSpokesPath(unratedVertices)}
            fill="none"
            stroke={colors[color]}
            strokeDasharray="3 3"
          />
          <Circle
            r={markerRadius * 1.75}
            fill="none"
            stroke={colors[markerColor]}
            strokeWidth={1.5}
            strokeDasharray="3 2.5"
          />
        </>
      )}
      {ratedPoints.length > 0 && (
        <>
          {polygon}
          <Path d={buildMarkersPath(ratedPoints, markerShape, markerRadius)} fill={colors[markerColor]} />
        </>
      )}
    </>
  );
}
