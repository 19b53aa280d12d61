import { apiUrl } from '../../../app.json';
import { checkIosProject } from '../checkIosProject';
import { readProjectFiles } from '../projectFiles';

const SETTINGS = { apiUrl, moduleClassNames: ['RCTNativeBilling'] };

it('accepts the iOS project', () => {
  expect(checkIosProject(readProjectFiles('ios'), SETTINGS)).toEqual([]);
});

it.each([
  'Stepmint/Modules/New.mm',
  'StepmintWidgets/New.swift',
  'Shared/New.swift',
  'New.swift',
  '../src/native/cpp/New.cpp',
])('reports %s when the Xcode project does not compile it', filePath => {
  const files = { ...readProjectFiles('ios'), [filePath]: '' };

  expect(checkIosProject(files, SETTINGS)).toEqual([
    `${filePath} is missing from its Xcode target`,
  ]);
});

it('reports a deleted source file that the Xcode project still lists', () => {
  const files = readProjectFiles('ios');
  delete files['Stepmint/SceneDelegate.swift'];

  expect(checkIosProject(files, SETTINGS)).toEqual([
    'Stepmint/SceneDelegate.swift is in the Xcode project but does not exist',
  ]);
});

it('reports a link host that differs from apiUrl', () => {
  const settings = { ...SETTINGS, apiUrl: 'https://other.example' };

  expect(checkIosProject(readProjectFiles('ios'), settings)).toEqual([
    'Stepmint/Stepmint.entitlements must list applinks:other.example to match apiUrl',
  ]);
});

it('reports a Turbo Module class that does not exist', () => {
  const settings = { ...SETTINGS, moduleClassNames: ['RCTMissing'] };

  expect(checkIosProject(readProjectFiles('ios'), settings)).toEqual([
    'codegenConfig: class RCTMissing does not exist',
  ]);
});
