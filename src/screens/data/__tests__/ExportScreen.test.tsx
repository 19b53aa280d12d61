import { act, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../domain/dates';
import { pressButton, renderApp, restartApp, runAndSettle } from '../../../test-utils/renderApp';

let dependencies;

beforeEach(async () => {
  dependencies = await renderApp();
  await pressButton('Settings');
  await pressButton('Export');
});

function listExportFiles() {
  return Object.keys(dependencies.files.getTree('export'));
}

it('opens the share sheet with a dated ZIP', async () => {
  await pressButton('Export my data');

  expect(dependencies.shareSheet.sharedFiles).toEqual([
    { path: 'export/stepmint-2027-01-08.zip', mimeType: 'application/zip' },
  ]);
});

it('shows the progress', async () => {
  dependencies.archiver.createZip = (_source, _path, onProgress) =>
    new Promise(() => onProgress(0.5));

  await pressButton('Export my data');

  expect(await screen.findByText('75%')).toBeOnTheScreen();
});

it('shows a failed export', async () => {
  dependencies.archiver.createZip = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Export my data');

  expect(await screen.findByText(/^Couldn't create the export/)).toBeOnTheScreen();
});

it('keeps the ZIP for the receiving app when this app resumes', async () => {
  await pressButton('Export my data');

  await runAndSettle(() => dependencies.appLifecycle.setForeground(true));

  expect(listExportFiles()).toEqual(['stepmint-2027-01-08.zip']);
});

it.each([
  ['a restart', () => restartApp(dependencies)],
  ['an hour', () => act(() => jest.advanceTimersByTimeAsync(HOUR_MS))],
])('deletes the ZIP after %s', async (_, triggerDeletion) => {
  await pressButton('Export my data');

  await triggerDeletion();

  expect(listExportFiles()).toEqual([]);
});
