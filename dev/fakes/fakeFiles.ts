import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type {
  Archiver,
  DocumentPicker,
  FileEncoding,
  FileStorage,
  PickedDocument,
} from '../../src/platform/files';
import { sumBy } from '../../src/utils/math';

export class FakeFileStorage implements FileStorage {
  readonly bytesByPath = new Map<string, Uint8Array>();

  /** `onChange` runs after each write or deletion of a path. */
  constructor(private readonly onChange: (path: string) => Promise<void> = async () => {}) {}

  getBytes(path: string): Uint8Array {
    const bytes = this.bytesByPath.get(path);
    if (bytes === undefined) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return bytes;
  }

  /** Returns every file below `directory`, keyed by its path relative to `directory`. */
  getTree(directory: string): Record<string, Uint8Array> {
    const prefix = `${directory}/`;
    const entries = [...this.bytesByPath].filter(([path]) => path.startsWith(prefix));
    return Object.fromEntries(entries.map(([path, bytes]) => [path.slice(prefix.length), bytes]));
  }

  addTree(directory: string, tree: Record<string, Uint8Array>): void {
    for (const [relativePath, bytes] of Object.entries(tree)) {
      this.bytesByPath.set(`${directory}/${relativePath}`, bytes);
    }
  }

  getUri(path: string): string {
    return `data:image/jpeg;base64,${fromByteArray(this.bytesByPath.get(path) ?? new Uint8Array())}`;
  }

  async readFile(path: string, encoding: FileEncoding): Promise<string> {
    const bytes = this.getBytes(path);
    return encoding === 'utf8' ? strFromU8(bytes) : fromByteArray(bytes);
  }

  async writeFile(path: string, content: string, encoding: FileEncoding): Promise<void> {
    this.bytesByPath.set(path, encoding === 'utf8' ? strToU8(content) : toByteArray(content));
    await this.onChange(path);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.bytesByPath.set(destinationPath, this.getBytes(sourcePath));
    await this.onChange(destinationPath);
  }

  async listFiles(directory: string): Promise<{ name: string; sizeBytes: number }[]> {
    return Object.entries(this.getTree(directory))
      .filter(([name]) => !name.includes('/'))
      .map(([name, bytes]) => ({ name, sizeBytes: bytes.length }));
  }

  async listDirectories(directory: string): Promise<string[]> {
    const nestedPaths = Object.keys(this.getTree(directory)).filter(path => path.includes('/'));
    return [...new Set(nestedPaths.map(path => path.slice(0, path.indexOf('/'))))];
  }

  async deletePath(path: string): Promise<void> {
    this.bytesByPath.delete(path);
    for (const relativePath of Object.keys(this.getTree(path))) {
      this.bytesByPath.delete(`${path}/${relativePath}`);
    }
    await this.onChange(path);
  }
}

/** Reads and writes real ZIP archives in a `FakeFileStorage`. */
export class FakeArchiver implements Archiver {
  constructor(private readonly files: FakeFileStorage) {}

  async createZip(
    sourceDirectory: string,
    zipPath: string,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    this.files.bytesByPath.set(zipPath, zipSync(this.files.getTree(sourceDirectory), { level: 1 }));
    onProgress(1);
  }

  async getUncompressedSizeBytes(zipPath: string): Promise<number> {
    return sumBy(Object.values(unzipSync(this.files.getBytes(zipPath))), bytes => bytes.length);
  }

  async extractZip(zipPath: string, destinationDirectory: string): Promise<void> {
    this.files.addTree(destinationDirectory, unzipSync(this.files.getBytes(zipPath)));
  }
}

export class FakeDocumentPicker implements DocumentPicker {
  /** The document that the user picks. With null, the user cancels. */
  selectedDocument: { name: string; bytes: Uint8Array } | null = null;

  constructor(private readonly files: FakeFileStorage) {}

  selectTextFile(name: string, text: string): void {
    this.selectedDocument = { name, bytes: strToU8(text) };
  }

  async pickDocument(_type: 'zip' | 'csv'): Promise<PickedDocument | null> {
    if (this.selectedDocument === null) {
      return null;
    }
    const { name, bytes } = this.selectedDocument;
    return { name, sizeBytes: bytes.length, uri: `content://documents/${name}` };
  }

  async copyDocument(document: PickedDocument, destinationPath: string): Promise<void> {
    if (this.selectedDocument === null) {
      throw new Error(`No document exists at uri "${document.uri}"`);
    }
    this.files.bytesByPath.set(destinationPath, this.selectedDocument.bytes);
  }
}
