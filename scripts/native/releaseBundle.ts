import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export const PROJECT_ROOT = path.resolve(__dirname, '../..');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  bundlePath: string;
  bytecodePath: string;
  /** The absolute path of each module in the bundle. */
  sourcePaths: string[];
}

export function runReactNativeCli(cliArguments: string[]): void {
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  execFileSync(process.execPath, [cliPath, ...cliArguments], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}

/** Writes the minified bundle, its source map and its Hermes bytecode to build/<platform>/. */
export function buildReleaseBundle(platform: (typeof PHONE_PLATFORMS)[number]): ReleaseBundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const hermescArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  execFileSync(path.join(PROJECT_ROOT, hermescPath), hermescArguments);

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return { bundlePath, bytecodePath, sourcePaths: sourceMap.sources };
}

export function checkBundleSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(PROJECT_ROOT, sourcePath))
    .filter(sourcePath => sourcePath.startsWith(`dev${path.sep}`))
    .map(sourcePath => `${sourcePath} must not be in a release bundle`);
}
