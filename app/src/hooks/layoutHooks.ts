import { useWindowDimensions } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../theme';

const SHORT_SCREEN_HEIGHT = 660;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_PINNED_FONT_SCALE;
}

/** Whether a pinned header must shrink to leave room for the content: on a short screen or with large text. */
export function useIsCompactLayout(): boolean {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const isLargeText = useIsLargeText();
  return isShortScreen || isLargeText;
}
