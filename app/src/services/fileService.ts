export interface TextFile {
  /** One path segment with an extension, from which iOS derives the type. */
  name: string;
  mimeType: string;
  content: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes `file` as UTF-8 to temporary storage and opens the system share sheet with it. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Opens the system share sheet with the PNG at `uri`. */
  shareImage(uri: string): Promise<void>;
  /** Opens the system document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every file that sharing, picking or image capture left in temporary storage, in any launch. */
  deleteTemporaryFiles(): Promise<void>;
}
