import { setStringAsync } from 'expo-clipboard';
import { AccessibilityInfo, Linking, Share } from 'react-native';
import type { SystemService } from '../services';

export const deviceSystem: SystemService = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  setAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
