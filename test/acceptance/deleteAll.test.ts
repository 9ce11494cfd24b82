import { act, screen } from '@testing-library/react-native';
import { FakeHealthSource, SLOW_READ_MS } from '../../dev/services/FakeHealthSource';
import { loadRecordSet } from '../../src/db/queries';
import { openSqlRepo } from '../../src/db/SqlRepo';
import { createEmptyRecordSet, DEFAULT_SETTINGS } from '../../src/domain/records';
import { createUiStore } from '../../src/state/createUiStore';
import { offerUndo } from '../../src/state/undoStore';
import { enterText, openTab, pressButton } from '../actions';
import { VERSION_1_RECORDS } from '../backups';
import { buildHealthDay, buildMeal } from '../builders';
import { createSqlDriver } from '../database';
import { deleteAllData, exportFile } from '../fileActions';
import { advanceTime, renderApp } from '../renderApp';

const WITH_RECORDS = { records: VERSION_1_RECORDS, settings: { weightUnit: 'lb' } };

test.each(['', 'delete', 'DELET'])('typing "%s" does not enable the button', async text => {
  await renderApp();

  await openTab('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', text);

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

describe('Delete all', () => {
  test('closes its sheet and returns to first launch', async () => {
    await renderApp(WITH_RECORDS);

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Dismiss')).toBeNull();
  });

  test('erases the records, the settings and the health cache', async () => {
    const { repo } = await renderApp(WITH_RECORDS);
    await repo.putHealthDays([buildHealthDay()]);

    await deleteAllData();

    expect(await loadRecordSet(repo)).toEqual(createEmptyRecordSet());
    expect(await repo.getSettings()).toEqual(DEFAULT_SETTINGS);
    expect(await repo.listHealthDays()).toEqual([]);
  });

  test('erases the preferences and the temporary files', async () => {
    const { files, preferences } = await renderApp(WITH_RECORDS);
    await exportFile(files, 'backup');

    await deleteAllData();

    expect(await preferences.get('lastExportAt')).toBeNull();
    expect(files.temporaryFileNames.size).toBe(0);
  });

  test('leaves no deleted text in the database file', async () => {
    const driver = await createSqlDriver();
    const meals = Array.from({ length: 500 }, () => buildMeal({ note: 'Private note' }));
    await renderApp({ repo: await openSqlRepo(driver), records: { meals } });
    const readFile = () => Buffer.from(driver.exportFile()).toString('latin1');
    expect(readFile()).toContain('Private note');

    await deleteAllData();

    expect(readFile()).not.toMatch(/Private note|meal-\d|2027-01/);
  });

  test('leaves no cached query result', async () => {
    const { files } = await renderApp(WITH_RECORDS);
    await exportFile(files, 'backup');

    await deleteAllData();
    await pressButton('Get started');

    expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
    await openTab('Settings');
    expect(screen.getByText('JSON · never exported')).toBeOnTheScreen();
  });

  test('resets the UI stores', async () => {
    const useExampleStore = createUiStore({ filter: 'all' });
    await renderApp();
    useExampleStore.setState({ filter: 'meals' });

    await deleteAllData();

    expect(useExampleStore.getState().filter).toBe('all');
  });

  test('withdraws a pending Undo', async () => {
    await renderApp();
    act(() => offerUndo('Meal deleted', [{ collection: 'meals', record: buildMeal() }], jest.fn()));

    await deleteAllData();
    await pressButton('Get started');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('is not followed by a health read that finishes during the erase', async () => {
    const { repo } = await renderApp({
      records: VERSION_1_RECORDS,
      settings: { healthOverlay: true },
      services: { health: new FakeHealthSource('slow') },
    });
    const eraseAll = repo.eraseAll.bind(repo);
    jest.spyOn(repo, 'eraseAll').mockImplementation(async () => {
      await eraseAll();
      await new Promise(resolve => setTimeout(resolve, SLOW_READ_MS));
    });

    await deleteAllData();
    await advanceTime(2 * SLOW_READ_MS);

    expect(await repo.listHealthDays()).toEqual([]);
  });

  test('completes when a temporary file cannot be deleted', async () => {
    const { files } = await renderApp(WITH_RECORDS);
    jest.spyOn(files, 'deleteTemporaryFiles').mockRejectedValue(new Error('EACCES'));

    await deleteAllData();

    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  });

  test('keeps the sheet open and everything else intact when the erase fails', async () => {
    const { repo, files, preferences } = await renderApp(WITH_RECORDS);
    await exportFile(files, 'backup');
    jest.spyOn(repo, 'eraseAll').mockRejectedValue(new Error('I/O error'));

    await deleteAllData();

    expect(screen.getByText("Couldn't delete — try again")).toBeOnTheScreen();
    expect(await preferences.get('lastExportAt')).not.toBeNull();
  });
});
