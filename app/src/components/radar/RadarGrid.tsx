import { buildInnerRingsPath, buildPolygonPath, buildSpokesPath, getRingPoints } from '@rankshape/core';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useColors } from '../../theme';

interface RadarGridProps {
  axisCount: number;
  radius: number;
  isOnGradient: boolean;
  hasInnerLines: boolean;
}

export const RadarGrid = memo(function RadarGrid({
  axisCount,
  radius,
  isOnGradient,
  hasInnerLines,
}: RadarGridProps): ReactElement {
  const colors = useColors();
  const stroke = isOnGradient ? colors.gradientBorder : colors.border;
  const vertices = getRingPoints(axisCount, radius);
  return (
    <>
      <Path
        d={buildPolygonPath(vertices)}
        fill={isOnGradient ? colors.onGradient : colors.background}
        fillOpacity={isOnGradient ? 0.05 : 1}
        stroke={stroke}
      />
      {hasInnerLines && (
        <Path
          d={buildInnerRingsPath(axisCount, radius) + buildSpokesPath(vertices)}
          fill="none"
          stroke={stroke}
        />
      )}
    </>
  );
});
