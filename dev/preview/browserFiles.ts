import type { FileService } from '@rankshape/app/src/services/fileService';
import type { ImageCapture, PhotoLibrary } from '@rankshape/app/src/services/imageServices';
import { getDocumentAsync } from 'expo-document-picker';
import { captureRef } from 'react-native-view-shot';

const imageFileNamesByUri = new Map<string, string>();

/** A download stands in for the share sheet and the photo library. */
async function downloadUrl(url: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export const browserFiles: FileService = {
  shareTextFile: ({ name, mimeType, content }) =>
    downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), name),
  shareImage: (uri) => downloadUrl(uri, imageFileNamesByUri.get(uri) ?? ''),
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },
  // A download leaves no temporary file.
  deleteTemporaryFiles: async () => undefined,
};

export const browserPhotoLibrary: PhotoLibrary = {
  requestAddPermission: async () => true,
  saveImage: browserFiles.shareImage,
};

/** In a browser, `captureRef` paints whole CSS pixels only, and leaves a white edge at a fractional pixel ratio. */
function getPaintedLength(lengthPx: number): number {
  return Math.floor(Math.floor(lengthPx / window.devicePixelRatio) * window.devicePixelRatio);
}

export const browserImageCapture: ImageCapture = {
  async capturePng(view, { fileName, widthPx, heightPx }) {
    const image = new Image();
    image.src = await captureRef(view, { format: 'png', result: 'data-uri' });
    await image.decode();
    const canvas = new OffscreenCanvas(widthPx, heightPx);
    canvas
      .getContext('2d')
      ?.drawImage(
        image,
        0,
        0,
        getPaintedLength(widthPx),
        getPaintedLength(heightPx),
        0,
        0,
        widthPx,
        heightPx,
      );
    const uri = URL.createObjectURL(await canvas.convertToBlob());
    imageFileNamesByUri.set(uri, fileName);
    return uri;
  },
};
