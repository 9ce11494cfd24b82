/** What a user does with files and data on the Settings tab of the rendered app. */
import { enterText, openTab, pressButton } from './actions';
import type { FakeFileTransfer } from './FakeFileTransfer';

export async function pickImportFile(files: FakeFileTransfer, name: string, text: string) {
  files.setNextPick(name, text);
  await openTab('Settings');
  await pressButton('Import');
}

/** Returns the file that was handed to the share sheet. */
export async function exportFile(files: FakeFileTransfer, format: 'backup' | 'spreadsheet') {
  await openTab('Settings');
  await pressButton(`Export ${format}`);
  return files.sharedFiles.at(-1);
}

export async function deleteAllData() {
  await openTab('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
