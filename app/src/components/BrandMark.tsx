import { buildBrandMarkPaths } from '@rankshape/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../theme';

const PATHS = buildBrandMarkPaths(46);

/** The app's mark, for use on the gradient. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const { onGradientSecondary, gradientSeries } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-50 -50 100 100">
      <Path
        d={PATHS.outline}
        fill="none"
        stroke={onGradientSecondary}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Path
        d={PATHS.polygon}
        fill={gradientSeries}
        stroke={gradientSeries}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
