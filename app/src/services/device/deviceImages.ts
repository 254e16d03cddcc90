import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapture, PhotoLibrary } from '../imageServices';

export const devicePhotoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveImage(uri) {
    await Asset.create(uri);
  },
};

export const deviceImageCapture: ImageCapture = {
  capturePng: (view) => captureRef(view, { format: 'png' }),
};
