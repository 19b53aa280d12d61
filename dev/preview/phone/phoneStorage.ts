import { createLocks } from '../../../src/utils/locks';
import type { PreviewOptions } from './previewOptions';

/** Where a previewed phone keeps its data across reloads. */
export interface PhoneStorage {
  readState(): Record<string, object> | null;
  writeState(state: Record<string, object>): void;
  readFile(name: string): Promise<Uint8Array | null>;
  writeFile(name: string, bytes: Uint8Array): Promise<void>;
  waitForWrites(): Promise<void>;
}

/** State goes to localStorage, which can be written as the page closes; files go to OPFS. */
export async function openPhoneStorage({
  phoneName,
  scenario,
}: PreviewOptions): Promise<PhoneStorage> {
  const key = `phone-${phoneName}`;
  const locks = createLocks();
  const root = await navigator.storage.getDirectory();
  const directory = await root.getDirectoryHandle(key, { create: true });
  if (scenario !== null || localStorage.getItem(key) === null) {
    localStorage.removeItem(key);
    for await (const name of directory.keys()) {
      await directory.removeEntry(name);
    }
  }

  return {
    readState: () => JSON.parse(localStorage.getItem(key) ?? 'null'),
    writeState: state => localStorage.setItem(key, JSON.stringify(state)),
    async readFile(name) {
      const handle = await directory.getFileHandle(name, { create: true });
      const file = await handle.getFile();
      return file.size === 0 ? null : new Uint8Array(await file.arrayBuffer());
    },
    writeFile: (name, bytes) =>
      locks.runExclusive('write', async () => {
        const handle = await directory.getFileHandle(name, { create: true });
        const stream = await handle.createWritable();
        await stream.write(bytes as Uint8Array<ArrayBuffer>);
        await stream.close();
      }),
    waitForWrites: () => locks.runExclusive('write', async () => {}),
  };
}
