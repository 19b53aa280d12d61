import path from 'node:path';
import appConfig from '../app.json';
import packageJson from '../package.json';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkIosProject } from './native/checkIosProject';
import { checkXmlSyntax } from './native/checkXmlSyntax';
import { readProjectFiles } from './native/projectFiles';
import {
  buildReleaseBundle,
  checkBundleSources,
  HOST_PLATFORM,
  PHONE_PLATFORMS,
  PROJECT_ROOT,
  runReactNativeCli,
} from './native/releaseBundle';

function reportResult(checkName: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}

const androidFiles = readProjectFiles(path.join(PROJECT_ROOT, 'android'));
reportResult('android/', [...checkXmlSyntax(androidFiles), ...checkAndroidProject(androidFiles)]);

const iosFiles = readProjectFiles(path.join(PROJECT_ROOT, 'ios'));
const iosSettings = {
  apiUrl: appConfig.apiUrl,
  moduleClassNames: Object.values(packageJson.codegenConfig.ios.modulesProvider),
};
reportResult('ios/', [...checkXmlSyntax(iosFiles), ...checkIosProject(iosFiles, iosSettings)]);

runReactNativeCli(['codegen', '--platform=all', '--source=library', '--outputPath=build/codegen']);
reportResult('codegen', []);

const bundles = PHONE_PLATFORMS.map(buildReleaseBundle);
reportResult('release bundles', checkBundleSources(bundles.flatMap(bundle => bundle.sourcePaths)));

if (bundles.every(bundle => bundle.bytecodePath)) {
  reportResult('Hermes bytecode', []);
} else {
  console.log(`SKIP Hermes bytecode: hermes-compiler has no hermesc binary for ${HOST_PLATFORM}`);
}
