import { checkAndroidProject } from '../checkAndroidProject';
import { readProjectFiles } from '../projectFiles';

function readFilesWithout(filePath) {
  const files = readProjectFiles('android');
  delete files[`app/src/main/${filePath}`];
  return files;
}

it('accepts the Android project', () => {
  expect(checkAndroidProject(readProjectFiles('android'))).toEqual([]);
});

it('reports a manifest class that does not exist', () => {
  const files = readFilesWithout('java/app/stepmint/steps/RestartReceiver.kt');

  expect(checkAndroidProject(files)).toEqual([
    'app/src/main/AndroidManifest.xml: class app.stepmint.steps.RestartReceiver does not exist',
  ]);
});

it('reports a manifest resource that does not exist', () => {
  const files = readFilesWithout('res/xml/widget_small.xml');

  expect(checkAndroidProject(files)).toEqual([
    'app/src/main/AndroidManifest.xml: resource xml/widget_small does not exist',
  ]);
});

it('reports a missing resource that Kotlin refers to', () => {
  const files = { ...readProjectFiles('android'), 'Example.kt': 'getString(R.string.missing)' };

  expect(checkAndroidProject(files)).toEqual([
    'Example.kt: resource string/missing does not exist',
  ]);
});
