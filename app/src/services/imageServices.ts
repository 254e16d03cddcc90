import type { View } from 'react-native';

export interface PhotoLibrary {
  /** Requests add-only access. Resolves to whether it is granted. */
  requestAddPermission(): Promise<boolean>;
  /** Adds the PNG at `uri`, which comes from `capturePng`. */
  saveImage(uri: string): Promise<void>;
}

export interface PngOptions {
  fileName: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageCapture {
  /**
   * Renders `view` to a PNG in temporary storage, and resolves to its URI. `view` must be mounted at
   * `widthPx` × `heightPx` physical pixels.
   */
  capturePng(view: View, options: PngOptions): Promise<string>;
}
