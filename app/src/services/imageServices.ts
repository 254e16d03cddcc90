import type { View } from 'react-native';

export interface PhotoLibrary {
  /** Requests add-only access. Resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  saveImage(uri: string): Promise<void>;
}

export interface ImageCapture {
  /** Renders `view` to a PNG at its size in physical pixels, and resolves to the image's URI. */
  capturePng(view: View): Promise<string>;
}
