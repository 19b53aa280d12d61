import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { CPP_DIRECTORY, getFileContent, type ProjectFiles } from './projectFiles';

const APP_TARGET = 'Stepmint';
const PROJECT_PATH = 'Stepmint.xcodeproj/project.pbxproj';
const ENTITLEMENTS_PATH = 'Stepmint/Stepmint.entitlements';
/** A target compiles this directory, and the directory that has the target's name. */
const SHARED_DIRECTORY = 'Shared';

/** The fields that these checks read. Lists hold the ids of other objects. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
}

interface Settings {
  apiUrl: string;
  /** The Objective-C classes that `codegenConfig` names as Turbo Module providers. */
  moduleClassNames: string[];
}

function listTargets(pbxproj: string): { name?: string; sourcePaths: string[] }[] {
  const objects = parse(pbxproj).objects as Record<string, XcodeObject>;

  function resolvePath(objectId = ''): string {
    const groupId = Object.keys(objects).find(id => objects[id]?.children?.includes(objectId));
    return path.posix.join(groupId ? resolvePath(groupId) : '', objects[objectId]?.path ?? '');
  }

  function getObjects(ids: string[] = []): XcodeObject[] {
    return ids.flatMap(id => objects[id] ?? []);
  }

  return Object.values(objects)
    .filter(object => object.isa === 'PBXNativeTarget')
    .map(target => ({
      name: target.name,
      sourcePaths: getObjects(target.buildPhases)
        .filter(phase => phase.isa === 'PBXSourcesBuildPhase')
        .flatMap(phase => getObjects(phase.files))
        .map(buildFile => resolvePath(buildFile.fileRef)),
    }));
}

function checkSources(files: ProjectFiles): string[] {
  const targets = listTargets(getFileContent(files, PROJECT_PATH));

  function isCompiled(filePath: string): boolean {
    const directory = filePath.startsWith(CPP_DIRECTORY) ? APP_TARGET : filePath.split('/')[0];
    const owners = targets.filter(
      ({ name }) => directory === name || directory === SHARED_DIRECTORY,
    );
    return owners.length > 0 && owners.every(target => target.sourcePaths.includes(filePath));
  }

  const uncompiledPaths = Object.keys(files).filter(
    filePath => /\.(cpp|mm?|swift)$/.test(filePath) && !isCompiled(filePath),
  );
  const deletedPaths = targets
    .flatMap(target => target.sourcePaths)
    .filter(filePath => !(filePath in files));

  return [
    ...uncompiledPaths.map(filePath => `${filePath} is missing from its Xcode target`),
    ...deletedPaths.map(filePath => `${filePath} is in the Xcode project but does not exist`),
  ];
}

function checkLinkHost(files: ProjectFiles, apiUrl: string): string[] {
  const domain = `applinks:${new URL(apiUrl).hostname}`;
  return getFileContent(files, ENTITLEMENTS_PATH).includes(`<string>${domain}</string>`)
    ? []
    : [`${ENTITLEMENTS_PATH} must list ${domain} to match apiUrl`];
}

function checkModuleClasses(files: ProjectFiles, classNames: string[]): string[] {
  const implementedNames = Object.values(files).map(
    content => content.match(/^@implementation (\w+)/m)?.[1],
  );
  return classNames
    .filter(className => !implementedNames.includes(className))
    .map(className => `codegenConfig: class ${className} does not exist`);
}

export function checkIosProject(files: ProjectFiles, settings: Settings): string[] {
  return [
    ...checkSources(files),
    ...checkLinkHost(files, settings.apiUrl),
    ...checkModuleClasses(files, settings.moduleClassNames),
  ];
}
