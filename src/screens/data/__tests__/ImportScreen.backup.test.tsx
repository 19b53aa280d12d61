import { screen } from '@testing-library/react-native';
import { FakeStepSource } from '../../../../dev/fakes/FakeStepSource';
import { createBackup, createBackupZip, createZip, selectZip } from '../../../test-utils/backups';
import { blockWrites } from '../../../test-utils/blockWrites';
import { pressButton, renderApp } from '../../../test-utils/renderApp';

async function pickFromSettings(zip, options) {
  const dependencies = await renderApp(options);
  selectZip(dependencies, zip);
  await pressButton('Settings');
  await pressButton('Import');
  await pressButton('Stepmint backup');
  return dependencies;
}

it('ends onboarding with the restored goal and step counting on', async () => {
  const stepSource = new FakeStepSource({ permissionStatus: 'undetermined' });
  selectZip(await renderApp({ profile: { isOnboarded: false }, stepSource }));
  await pressButton('Import a backup');
  await pressButton('Stepmint backup');

  await pressButton('Import backup');

  expect(await screen.findByText('of 5,000')).toBeOnTheScreen();
});

it('offers to restore the settings of a phone that has only defaults', async () => {
  await pickFromSettings();

  expect(await screen.findByRole('switch', { name: 'Restore settings too' })).toBeChecked();
});

it('offers to keep the settings that were changed on this phone', async () => {
  await pickFromSettings(createBackupZip(), { profile: { stepGoal: 12_000 } });

  expect(await screen.findByRole('switch', { name: 'Restore settings too' })).not.toBeChecked();
});

it.each([
  [/it isn't a ZIP file, it's damaged/, createBackupZip().slice(0, 100)],
  [/isn't a Stepmint backup/, createZip({ 'notes.txt': 'Hello' })],
  [/a newer version of Stepmint/, createBackupZip({ ...createBackup(), version: 2 })],
  [/records in this backup are damaged/, createBackupZip({ ...createBackup(), records: {} })],
])('names the cause %s', async (message, zip) => {
  await pickFromSettings(zip);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('imports on a second attempt after a failed write', async () => {
  const { database } = await pickFromSettings();
  const allowWrites = await blockWrites(database);
  await pressButton('Import backup');
  await screen.findByText(/^Couldn't finish the import/);
  await allowWrites();

  await pressButton('Import backup');

  expect(await screen.findByText('Backup imported')).toBeOnTheScreen();
});

it.each(['Back', 'Import backup'])('deletes the extracted files after %s', async buttonName => {
  const { files } = await pickFromSettings();

  await pressButton(buttonName);
  await screen.findByRole('heading', { name: 'Settings' });

  expect(files.getTree('import')).toEqual({});
});
