import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../services';

const iosHaptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};

// On Android the two functions above give the same 50 ms vibration.
const androidHaptics: Haptics = {
  playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playLightImpact: () => void performAndroidHapticsAsync(AndroidHaptics.Context_Click),
};

export const deviceHaptics: Haptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;
