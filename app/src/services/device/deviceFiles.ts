import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { FileService } from '../fileService';
import { deleteTemporaryFiles, prepareTemporaryFile } from './temporaryFiles';

// Android takes a shared file's type from `mimeType`, and iOS from its extension. A shared file is not deleted
// when `shareAsync` resolves, because the receiving app on Android may read it later.
export const deviceFiles: FileService = {
  async shareTextFile({ name, mimeType, content }) {
    const file = prepareTemporaryFile(name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  shareImage: (uri) => shareAsync(uri, { mimeType: 'image/png' }),
  async pickFile() {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    // Android returns a content URI of the user's own file. iOS returns a copy in the app's tmp directory.
    if (Platform.OS === 'ios') await file.move(prepareTemporaryFile('picked-file'), { overwrite: true });
    return { sizeBytes: file.size, readText: () => file.text() };
  },
  deleteTemporaryFiles,
};
