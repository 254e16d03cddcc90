import { computeRadarLayout, type Category, type RadarLayout } from '@rankshape/core';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../theme';

const LABEL_FONT_SIZE = 12;

/** Lays out a chart that spans the window, less `horizontalMargin` on each side. */
export function useRadarLayout(
  categories: Category[],
  { horizontalMargin, maxHeight }: { horizontalMargin: number; maxHeight: number },
): RadarLayout {
  const window = useWindowDimensions();
  const width = window.width - 2 * horizontalMargin;
  const fontSize = LABEL_FONT_SIZE * Math.min(window.fontScale, MAX_PINNED_FONT_SCALE);
  return useMemo(() => {
    const axisNames = categories.map((category) => category.name);
    return computeRadarLayout(axisNames, { width, maxHeight, fontSize });
  }, [categories, width, maxHeight, fontSize]);
}
