export type FileEncoding = 'utf8' | 'base64';

/**
 * Every path here is relative to the app's private data directory, because iOS moves that
 * directory on update. Methods that write create missing parent directories.
 */
export interface FileStorage {
  /** Returns a URI that an `Image` can display. */
  getUri(path: string): string;
  readFile(path: string, encoding: FileEncoding): Promise<string>;
  writeFile(path: string, content: string, encoding: FileEncoding): Promise<void>;
  /** Replaces `destinationPath` if it exists. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Returns the files directly inside `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<{ name: string; sizeBytes: number }[]>;
  /** Returns the names of the directories directly inside `directory`, or none if it is missing. */
  listDirectories(directory: string): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}

export interface Archiver {
  /** Archives the contents of `sourceDirectory`. `onProgress` receives a fraction from 0 to 1. */
  createZip(
    sourceDirectory: string,
    zipPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void>;
  /** Rejects if the file is not a ZIP archive. */
  getUncompressedSizeBytes(zipPath: string): Promise<number>;
  extractZip(zipPath: string, destinationDirectory: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  uri: string;
}

export interface DocumentPicker {
  /** Resolves with null if the user cancels. */
  pickDocument(type: 'zip' | 'csv'): Promise<PickedDocument | null>;
  copyDocument(document: PickedDocument, destinationPath: string): Promise<void>;
}
