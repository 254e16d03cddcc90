import { useWindowDimensions } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../theme';

const SHORT_SCREEN_HEIGHT = 660;
const NARROW_SCREEN_WIDTH = 360;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_PINNED_FONT_SCALE;
}

/** Whether a pinned header must shrink to leave room for the content: on a short screen or with large text. */
export function useIsCompactLayout(): boolean {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const isLargeText = useIsLargeText();
  return isShortScreen || isLargeText;
}

/** Whether a line holds less text than it does at `minWidth` with the default text size. */
export function useIsNarrowLayout(minWidth: number = NARROW_SCREEN_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
