import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ImageCapture, PhotoLibrary } from '../imageServices';
import { prepareTemporaryFile } from './temporaryFiles';

export const devicePhotoLibrary: PhotoLibrary = {
  async requestAddPermission() {
    const isWriteOnly = true;
    return (await requestPermissionsAsync(isWriteOnly, [])).granted;
  },
  async saveImage(uri) {
    // Passing an album would require read access on iOS.
    await Asset.create(uri);
  },
};

export const deviceImageCapture: ImageCapture = {
  async capturePng(view, { fileName, widthPx, heightPx }) {
    // An explicit size overrides rounding in the view's layout. It is in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const size = { width: widthPx / pixelsPerUnit, height: heightPx / pixelsPerUnit };
    // The default result is a file outside the temporary directory, which `deleteTemporaryFiles` would miss.
    const base64 = await captureRef(view, { ...size, format: 'png', result: 'base64' });
    const file = prepareTemporaryFile(fileName);
    file.write(base64, { encoding: 'base64' });
    return file.uri;
  },
};
