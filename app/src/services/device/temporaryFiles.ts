import { Directory, File, Paths } from 'expo-file-system';

/** Holds every exported and imported file. The rest of the cache belongs to libraries, and includes the fonts. */
function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'transfers');
}

/** Returns a handle to `fileName` in the temporary directory, which it creates if the system has purged it. */
export function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, fileName);
}

export async function deleteTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
}
