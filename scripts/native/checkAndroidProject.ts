import { getFileContent, type ProjectFiles } from './projectFiles';

const NAMESPACE = 'app.stepmint';
const MANIFEST_PATH = 'app/src/main/AndroidManifest.xml';

// In each resource pattern, the first group is the type and the second is the name.
const RESOURCE_FILE = /\/res\/([a-z]+)[^/]*\/(\w+)\./g;
const VALUE_DECLARATION = /<(color|dimen|plurals|string|style) name="(\w+)"/g;
const ID_DECLARATION = /@\+(id)\/(\w+)/g;
const XML_REFERENCE = /@([a-z]+)\/(\w+)/g;
const KOTLIN_REFERENCE = /(?<![\w.])R\.([a-z]+)\.(\w+)/g;

function matchResources(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listKotlinClasses(source: string): string[] {
  const packageName = source.match(/^package (\S+)/m)?.[1];
  return [...source.matchAll(/^class (\w+)/gm)].map(([, name]) => `${packageName}.${name}`);
}

function checkManifestClasses(files: ProjectFiles): string[] {
  const classNames = Object.values(files).flatMap(listKotlinClasses);
  return [...getFileContent(files, MANIFEST_PATH).matchAll(/android:name="(\.[\w.]+)"/g)]
    .map(([, relativeName]) => `${NAMESPACE}${relativeName}`)
    .filter(className => !classNames.includes(className))
    .map(className => `${MANIFEST_PATH}: class ${className} does not exist`);
}

function checkResources(files: ProjectFiles): string[] {
  const declaredResources = Object.entries(files).flatMap(([filePath, content]) => [
    ...matchResources(filePath, RESOURCE_FILE),
    ...matchResources(content, VALUE_DECLARATION),
    ...matchResources(content, ID_DECLARATION),
  ]);

  return Object.entries(files)
    .filter(([filePath]) => /\.(kt|xml)$/.test(filePath))
    .flatMap(([filePath, content]) =>
      matchResources(content, filePath.endsWith('.kt') ? KOTLIN_REFERENCE : XML_REFERENCE)
        .filter(resource => !declaredResources.includes(resource))
        .map(resource => `${filePath}: resource ${resource} does not exist`),
    );
}

export function checkAndroidProject(files: ProjectFiles): string[] {
  return [...checkManifestClasses(files), ...checkResources(files)];
}
