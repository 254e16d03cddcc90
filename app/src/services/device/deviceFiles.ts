import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../fileService';

export const deviceFiles: FileService = {
  async shareTextFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),
  async pickFile() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
  async deleteTemporaryFiles() {
    for (const entry of Paths.cache.list()) entry.delete();
  },
};
