import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const HOST_PLATFORM = `${process.platform}-${process.arch}`;

const HERMESC_PATHS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

interface ReleaseBundle {
  bundlePath: string;
  /** Null on a host without a Hermes compiler. */
  bytecodePath: string | null;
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

function compileBytecode(bundlePath: string): string | null {
  const hermescPath = HERMESC_PATHS[HOST_PLATFORM];
  if (!hermescPath) {
    return null;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', hermescPath);
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

/** Writes the minified bundle, its source map and its Hermes bytecode to build/<platform>/. */
export function buildReleaseBundle(platform: (typeof PHONE_PLATFORMS)[number]): ReleaseBundle {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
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

  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return { bundlePath, bytecodePath: compileBytecode(bundlePath), sourcePaths: sourceMap.sources };
}

export function checkBundleSources(sourcePaths: string[]): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(PROJECT_ROOT, sourcePath))
    .filter(sourcePath => sourcePath.startsWith(`dev${path.sep}`))
    .map(sourcePath => `${sourcePath} must not be in a release bundle`);
}
