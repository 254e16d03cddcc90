import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GRADIENT_COLORS } from '../theme';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view with the brand gradient as its background. */
export function Gradient(viewProps: ViewProps): ReactElement {
  return <LinearGradient colors={GRADIENT_COLORS} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />;
}
