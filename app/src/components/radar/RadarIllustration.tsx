import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { RadarGrid } from './RadarGrid';
import { RadarPolygon } from './RadarPolygon';

const RADIUS = 76;

/** A decorative chart for empty states. */
export function RadarIllustration({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-80 -80 160 160">
      <RadarGrid axisCount={6} radius={RADIUS} isOnGradient={false} hasInnerLines />
      <RadarPolygon values={[6, 9, 5, 7, 9.5, 6]} radius={RADIUS} variant="secondary" markerRadius={3.5} />
      <RadarPolygon values={[9.5, 6, 8.5, 9, 5, 8]} radius={RADIUS} variant="primary" markerRadius={4} />
    </Svg>
  );
}
