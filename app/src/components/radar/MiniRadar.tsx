import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { RadarGrid } from './RadarGrid';
import { RadarPolygon, type SeriesVariant } from './RadarPolygon';

/** Below this size, inner grid lines and markers would obscure the polygon. */
const MIN_DETAILED_SIZE = 64;
const MARKER_RADIUS = 3;

interface MiniRadarProps {
  values: (number | null)[];
  size: number;
  variant?: SeriesVariant;
}

/** A chart without labels. It is hidden from screen readers, because its row states the score. */
export function MiniRadar({ values, size, variant = 'primary' }: MiniRadarProps): ReactElement {
  const isDetailed = size >= MIN_DETAILED_SIZE;
  const markerRadius = isDetailed ? MARKER_RADIUS : 0;
  const radius = size / 2 - markerRadius - 1;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
      style={{ flexShrink: 0 }}
    >
      <RadarGrid
        axisCount={values.length}
        radius={radius}
        isOnGradient={variant === 'gradient'}
        hasInnerLines={isDetailed}
      />
      <RadarPolygon values={values} radius={radius} variant={variant} markerRadius={markerRadius} />
    </Svg>
  );
}
