import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../services';

export const deviceHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};
