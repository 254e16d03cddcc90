import { deviceSystem } from '@rankshape/app/src/services/device/deviceSystem';
import type { Connectivity, Haptics, SystemService } from '@rankshape/app/src/services/services';

export const browserHaptics: Haptics = { playSelection: () => undefined, playLightImpact: () => undefined };

export const browserSystem: SystemService = {
  ...deviceSystem,
  shareText: async (text) => window.alert(`A phone opens its share sheet with:\n\n${text}`),
  openSettings: async () => window.alert('A phone opens its settings for Rankshape.'),
  setAccessibilityFocus: (view) => view.focus(),
};

export const browserConnectivity: Connectivity = {
  isOnline: async () => navigator.onLine,
  addListener(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
