import type { Category, RadarLayout } from '@rankshape/core';
import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useRadarLayout } from '../../components/radar/useRadarLayout';
import { useIsCompactLayout } from '../../hooks/layoutHooks';

const WINDOW_HEIGHT_FRACTION = 0.28;

/** Returns the layout of the full chart, or null when it must collapse to leave room for the sliders. */
export function useEditorChartLayout(categories: Category[]): RadarLayout | null {
  const maxHeight = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const layout = useRadarLayout(categories, { horizontalMargin: 4, maxHeight });
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCompact = useIsCompactLayout();
  return isCompact || isKeyboardVisible ? null : layout;
}
