import * as fs from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../platform/files';

/** Android can share files only from here: see res/xml/shared_file_paths.xml. */
const DATA_DIRECTORY = `${fs.DocumentDirectoryPath}/data`;

export function toAbsolutePath(path: string): string {
  return `${DATA_DIRECTORY}/${path}`;
}

function getParentDirectory(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

/** The directory is left out of iCloud backups. Android's manifest turns backups off. */
export function createPrivateDirectory(absolutePath: string): Promise<void> {
  return fs.mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });
}

async function readDirectory(directory: string) {
  const absolutePath = toAbsolutePath(directory);
  return (await fs.exists(absolutePath)) ? fs.readDir(absolutePath) : [];
}

async function deletePath(path: string): Promise<void> {
  if (await fs.exists(toAbsolutePath(path))) {
    await fs.unlink(toAbsolutePath(path));
  }
}

/** Deletes any file at `path`, which iOS refuses to copy over, and returns the absolute path. */
export async function prepareDestination(path: string): Promise<string> {
  const absolutePath = toAbsolutePath(path);
  await createPrivateDirectory(getParentDirectory(absolutePath));
  await deletePath(path);
  return absolutePath;
}

export const fileStorage: FileStorage = {
  deletePath,
  getUri: path => encodeURI(`file://${toAbsolutePath(path)}`),
  readFile: (path, encoding) => fs.readFile(toAbsolutePath(path), encoding),

  async writeFile(path, content, encoding) {
    await fs.writeFile(await prepareDestination(path), content, encoding);
  },

  async copyFile(sourcePath, destinationPath) {
    await fs.copyFile(toAbsolutePath(sourcePath), await prepareDestination(destinationPath));
  },

  async listFiles(directory) {
    const entries = await readDirectory(directory);
    return entries
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({ name, sizeBytes: size }));
  },

  async listDirectories(directory) {
    const entries = await readDirectory(directory);
    return entries.filter(entry => entry.isDirectory()).map(entry => entry.name);
  },
};
