import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : COMMAND_NAMES;
  const path = candidates.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error(
      `Chromium was not found (tried ${candidates.join(', ')}). Install it on PATH, or set CHROMIUM_PATH.`,
    );
  }
  return path;
}
