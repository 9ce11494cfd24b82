import { rmSync } from 'fs';
import { nativeFileTransfer } from '../nativeFileTransfer';
import {
  APP_DIRECTORY,
  fileSystem,
  listAppFileNames,
  picker,
  presentShareSheet,
  resetAppDirectory,
  setNextPick,
} from './fileLibraryMocks';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileLibraryMocks').fileSystem);
jest.mock('@react-native-documents/picker', () => require('./fileLibraryMocks').picker);
jest.mock('react-native-share', () => require('./fileLibraryMocks').share);

const BACKUP = { name: 'backup.json', mimeType: 'application/json', text: '{"note":"Müsli"}' };
const CSV = 'Date,Weight\n';

beforeEach(() => {
  resetAppDirectory();
  presentShareSheet.mockReset().mockResolvedValue({ success: true, message: 'OK' });
});

afterAll(() => rmSync(APP_DIRECTORY, { recursive: true }));

describe('shareFile', () => {
  test('hands the file to the share sheet', async () => {
    expect(await nativeFileTransfer.shareFile(BACKUP)).toBe('shared');
    expect(presentShareSheet).toHaveBeenCalledWith(BACKUP);
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    presentShareSheet.mockResolvedValue({ success: false, message: 'CANCELED' });

    expect(await nativeFileTransfer.shareFile(BACKUP)).toBe('cancelled');
  });

  test('rejects when the share sheet fails', async () => {
    presentShareSheet.mockRejectedValue(new Error('not_available'));

    await expect(nativeFileTransfer.shareFile(BACKUP)).rejects.toThrow('not_available');
  });

  test('shares nothing when the file cannot be written', async () => {
    jest.spyOn(fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(nativeFileTransfer.shareFile(BACKUP)).rejects.toThrow('ENOSPC');
    expect(presentShareSheet).not.toHaveBeenCalled();
  });
});

describe.each(['ios', 'android'])('pickFile on %s', platform => {
  test('gives the name, size and text', async () => {
    setNextPick(platform, CSV);

    const file = await nativeFileTransfer.pickFile();

    expect([file.name, await file.getSizeBytes(), await file.readText()]).toEqual([
      'my weight.csv',
      CSV.length,
      CSV,
    ]);
  });

  test('measures a file whose size is not reported, and can still read it', async () => {
    setNextPick(platform, CSV, null);

    const file = await nativeFileTransfer.pickFile();

    expect([await file.getSizeBytes(), await file.readText()]).toEqual([CSV.length, CSV]);
  });

  test('release leaves no copy of a file that was read', async () => {
    setNextPick(platform, CSV);
    const file = await nativeFileTransfer.pickFile();
    await file.readText();

    await file.release();

    expect(listAppFileNames()).toEqual([]);
  });

  test('release leaves no copy of a file that was not read', async () => {
    setNextPick(platform, CSV);

    await (await nativeFileTransfer.pickFile()).release();

    expect(listAppFileNames()).toEqual([]);
  });
});

describe('pickFile', () => {
  test('resolves to null when the picker is cancelled', async () => {
    picker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await nativeFileTransfer.pickFile()).toBeNull();
  });

  test('rejects for any other picker error', async () => {
    picker.pick.mockRejectedValueOnce({ code: 'NULL_PRESENTER' });

    await expect(nativeFileTransfer.pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });

  test('does not copy a file to report its size', async () => {
    setNextPick('android', CSV);

    await (await nativeFileTransfer.pickFile()).getSizeBytes();

    expect(listAppFileNames()).toEqual([]);
  });

  test('readText rejects when the copy resolves with an error status', async () => {
    setNextPick('android', '');
    const file = await nativeFileTransfer.pickFile();

    await expect(file.readText()).rejects.toThrow('No data was copied');
  });

  test('release keeps an export, which another app may still be reading', async () => {
    await nativeFileTransfer.shareFile(BACKUP);
    setNextPick('android', CSV);

    await (await nativeFileTransfer.pickFile()).release();

    expect(listAppFileNames()).toEqual(['backup.json']);
  });
});

describe('deleteTemporaryFiles', () => {
  test('deletes exports and the copies of interrupted imports', async () => {
    await nativeFileTransfer.shareFile(BACKUP);
    setNextPick('android', CSV);
    await (await nativeFileTransfer.pickFile()).readText();
    setNextPick('ios', CSV);
    await nativeFileTransfer.pickFile();

    await nativeFileTransfer.deleteTemporaryFiles();

    expect(listAppFileNames()).toEqual([]);
  });

  test('keeps other files in the cache', async () => {
    await fileSystem.writeFile(`${fileSystem.CachesDirectoryPath}/shaders.bin`, '');

    await nativeFileTransfer.deleteTemporaryFiles();

    expect(listAppFileNames()).toEqual(['shaders.bin']);
  });
});
