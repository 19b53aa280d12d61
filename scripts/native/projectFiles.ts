import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** File contents, keyed by path relative to a project's directory. */
export type ProjectFiles = Record<string, string>;

/** The C++ sources that both projects compile, relative to either project's directory. */
export const CPP_DIRECTORY = '../src/native/cpp';

/** Reads the files that Git does not ignore, which leaves out Pods and build output. */
export function readProjectFiles(directory: string): ProjectFiles {
  const gitOptions = ['--cached', '--others', '--exclude-standard', '-z'];
  const gitArguments = ['ls-files', ...gitOptions, '.', CPP_DIRECTORY];
  const filePaths = execFileSync('git', gitArguments, { cwd: directory, encoding: 'utf8' })
    .split('\0')
    .filter(filePath => filePath !== '' && existsSync(path.join(directory, filePath)));

  return Object.fromEntries(
    filePaths.map(filePath => [filePath, readFileSync(path.join(directory, filePath), 'utf8')]),
  );
}

export function getFileContent(files: ProjectFiles, filePath: string): string {
  const content = files[filePath];
  if (content === undefined) {
    throw new Error(`filePath ${filePath} does not exist`);
  }
  return content;
}
