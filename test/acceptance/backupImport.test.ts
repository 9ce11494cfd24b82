import { fireEvent, screen } from '@testing-library/react-native';
import { loadRecordSet } from '../../src/db/queries';
import { MAX_FILE_SIZE_BYTES } from '../../src/domain/fileKinds';
import { openTab, pressButton } from '../actions';
import { VERSION_1_RECORDS, VERSION_1_TEXT } from '../backups';
import { buildMeal } from '../builders';
import { deleteAllData, exportFile, pickImportFile } from '../fileActions';
import { renderApp, waitUntilSettled } from '../renderApp';

const STORED_MEAL = buildMeal();

async function renderWithPickedFile(text = VERSION_1_TEXT, name = 'backup.json') {
  const app = await renderApp({ records: { meals: [STORED_MEAL] } });
  await pickImportFile(app.files, name, text);
  return app;
}

test('acceptance check 11: export, delete all and import returns identical records', async () => {
  const { repo, files } = await renderApp({ records: VERSION_1_RECORDS });

  const { name, text } = await exportFile(files, 'backup');
  await deleteAllData();
  await pressButton('Get started');
  await pickImportFile(files, name, text);
  await pressButton('Replace');

  expect(await loadRecordSet(repo)).toEqual(VERSION_1_RECORDS);
});

describe('a valid backup', () => {
  test('is previewed beside what the phone holds', async () => {
    await renderWithPickedFile();

    expect(screen.getByText('7 Sept 2026 – 4 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByLabelText('Meals: 2 in the backup, 1 on this phone')).toBeOnTheScreen();
    expect(screen.getByText(/^Removes the 1 record on this phone/)).toBeOnTheScreen();
  });

  test('is recognised by its content, whatever its name', async () => {
    await renderWithPickedFile(VERSION_1_TEXT, 'download.csv');

    expect(screen.getByRole('button', { name: 'Merge' })).toBeOnTheScreen();
  });

  test('changes nothing when its prompt is closed', async () => {
    const { repo } = await renderWithPickedFile();

    await pressButton('Close');

    expect(await repo.listRecords('meals')).toEqual([STORED_MEAL]);
  });

  test("Replace takes the file's records and units", async () => {
    const { repo } = await renderWithPickedFile();

    await pressButton('Replace');

    expect(await loadRecordSet(repo)).toEqual(VERSION_1_RECORDS);
    expect(screen.getByRole('radio', { name: 'lb' })).toBeChecked();
  });

  test("Merge keeps the phone's records and units", async () => {
    const { repo } = await renderWithPickedFile();

    await pressButton('Merge');

    expect(await repo.listRecords('meals')).toEqual([...VERSION_1_RECORDS.meals, STORED_MEAL]);
    expect(screen.getByRole('radio', { name: 'kg' })).toBeChecked();
  });

  test('closes its sheet and confirms the result', async () => {
    await renderWithPickedFile();

    await pressButton('Merge');

    expect(screen.queryByText('Import backup.json')).toBeNull();
    expect(screen.getByText('11 records added')).toBeOnTheScreen();
  });

  test('can be restored again after a failed write', async () => {
    const { repo } = await renderWithPickedFile();
    jest.spyOn(repo, 'write').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Replace');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    await pressButton('Replace');

    expect(await loadRecordSet(repo)).toEqual(VERSION_1_RECORDS);
  });

  test('is not offered for Replace when the log cannot be read', async () => {
    const { repo, files } = await renderApp();
    jest.spyOn(repo, 'listRecords').mockRejectedValue(new Error('I/O error'));

    await pickImportFile(files, 'backup.json', VERSION_1_TEXT);

    expect(screen.getByText("Couldn't compare it with your log")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
  });
});

test('an invalid backup is refused with its line and field', async () => {
  await renderWithPickedFile(VERSION_1_TEXT.replace('"score":1', '"score":9'));

  expect(screen.getByText(/^Line 21, “score” of mood 2: expected one of 1/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Replace' })).toBeNull();
});

describe('picking a file', () => {
  async function pressImportWithFile(overrides) {
    const { files } = await renderApp();
    const file = {
      name: 'export',
      getSizeBytes: async () => 1,
      readText: jest.fn(),
      release: async () => {},
      ...overrides,
    };
    jest.spyOn(files, 'pickFile').mockResolvedValue(file);
    await openTab('Settings');
    await pressButton('Import');
    return file;
  }

  test('a cancelled pick shows nothing', async () => {
    await renderApp();

    await openTab('Settings');
    await pressButton('Import');

    expect(screen.queryByText(/^Import .|Couldn't/)).toBeNull();
  });

  test('a failed pick is reported', async () => {
    const { files } = await renderApp();
    jest.spyOn(files, 'pickFile').mockRejectedValue(new Error('NULL_PRESENTER'));

    await openTab('Settings');
    await pressButton('Import');

    expect(screen.getByText("Couldn't open your files — try again")).toBeOnTheScreen();
  });

  test('a double tap opens one picker', async () => {
    const { files } = await renderApp();
    const pickFile = jest.spyOn(files, 'pickFile');
    await openTab('Settings');
    const button = screen.getByRole('button', { name: 'Import' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitUntilSettled();

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  test.each([
    [MAX_FILE_SIZE_BYTES + 1, 'This file is over 32 MB'],
    [0, 'This file is empty'],
  ])('a file of %d bytes is refused before it is read', async (sizeBytes, title) => {
    const file = await pressImportWithFile({ getSizeBytes: async () => sizeBytes });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file that cannot be read is reported', async () => {
    await pressImportWithFile({
      readText: () => Promise.reject(new Error('keepLocalCopy failed')),
    });

    expect(screen.getByText("Couldn't open this file")).toBeOnTheScreen();
  });

  test('a zipped file is named, with what to pick instead', async () => {
    await renderWithPickedFile('PK\x03\x04\0\0weight.csv', 'export.zip');

    expect(screen.getByText('This is a zipped file')).toBeOnTheScreen();
    expect(screen.getByText(/pick the CSV file or backup inside/)).toBeOnTheScreen();
  });

  test('the temporary copy is deleted once it has been read', async () => {
    const { files } = await renderWithPickedFile();

    expect(files.temporaryFileNames.size).toBe(0);
  });
});
