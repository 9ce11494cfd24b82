import { fireEvent, screen } from '@testing-library/react-native';
import { Preferences } from '../../src/services/Preferences';
import { openTab } from '../actions';
import { VERSION_1_RECORDS } from '../backups';
import { FakeFileTransfer } from '../FakeFileTransfer';
import { exportFile } from '../fileActions';
import { renderApp, waitUntilSettled } from '../renderApp';
import { createMemoryStorage } from '../services';

const WITH_RECORDS = { records: VERSION_1_RECORDS };

test.each([
  ['backup', 'beltline-backup-2027-01-10.json', 'application/json'],
  ['spreadsheet', 'beltline-2027-01-10.csv', 'text/csv'],
])('Export %s shares %s', async (format, name, mimeType) => {
  const { files } = await renderApp(WITH_RECORDS);

  expect(await exportFile(files, format)).toMatchObject({ name, mimeType });
});

test('a shared backup counts as the last export', async () => {
  const { files } = await renderApp(WITH_RECORDS);

  await exportFile(files, 'backup');

  expect(screen.getByText('JSON · last exported today')).toBeOnTheScreen();
});

test('a cancelled share is neither an export nor an error', async () => {
  const { files } = await renderApp(WITH_RECORDS);
  files.shareOutcome = 'cancelled';

  await exportFile(files, 'backup');

  expect(screen.getByText('JSON · never exported')).toBeOnTheScreen();
  expect(screen.queryByText(/Couldn't/)).toBeNull();
});

test('a spreadsheet does not count as the last export', async () => {
  const { files } = await renderApp(WITH_RECORDS);

  await exportFile(files, 'spreadsheet');

  expect(screen.getByText('JSON · never exported')).toBeOnTheScreen();
});

test.each([
  ['2027-01-09T23:30:00Z', 'today'],
  ['2027-01-09T22:30:00Z', 'yesterday'],
  ['2026-12-29T12:00:00Z', '12 days ago'],
])('an export at %s is shown in local days as "%s"', async (lastExportAt, age) => {
  const preferences = new Preferences(createMemoryStorage());
  await preferences.set('lastExportAt', lastExportAt);
  await renderApp({ services: { preferences } });

  await openTab('Settings');

  expect(screen.getByText(`JSON · last exported ${age}`)).toBeOnTheScreen();
});

test('a failed share is reported', async () => {
  const { files } = await renderApp(WITH_RECORDS);
  jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

  await exportFile(files, 'backup');

  expect(screen.getByText("Couldn't export — try again")).toBeOnTheScreen();
});

test('an empty log is not exported', async () => {
  const { files } = await renderApp();

  expect(await exportFile(files, 'backup')).toBeUndefined();
  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});

test('a double tap exports once', async () => {
  const { files } = await renderApp(WITH_RECORDS);
  await openTab('Settings');
  const button = screen.getByRole('button', { name: 'Export backup' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitUntilSettled();

  expect(files.sharedFiles).toHaveLength(1);
});

test('a launch deletes the temporary files of earlier launches', async () => {
  const files = new FakeFileTransfer();
  files.temporaryFileNames.add('beltline-backup-2027-01-01.json');

  await renderApp({ services: { files } });

  expect(files.temporaryFileNames.size).toBe(0);
});
