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
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },
  // A download leaves no temporary file.
  deleteTemporaryFiles: async () => undefined,
};

export const browserPhotoLibrary: PhotoLibrary = {
  requestAddPermission: async () => true,
  saveImage: browserFiles.shareImage,
};

export const browserImageCapture: ImageCapture = {
  async capturePng(view, { fileName, widthPx, heightPx }) {
    const image = new Image();
    image.src = await captureRef(view, { format: 'png', result: 'data-uri' });
    await image.decode();
    // In a browser, captureRef rounds the view's size up to whole CSS pixels. The canvas crops the excess.
    const canvas = new OffscreenCanvas(widthPx, heightPx);
    canvas.getContext('2d')?.drawImage(image, 0, 0);
    const uri = URL.createObjectURL(await canvas.convertToBlob());
    imageFileNamesByUri.set(uri, fileName);
    return uri;
  },
};
