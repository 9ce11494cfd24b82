/**
 * Mocks of the file system, share and picker libraries, over a real temporary directory. Each
 * follows its library's JavaScript, Swift and Kotlin source.
 */
import { randomUUID } from 'crypto';
import * as fs from 'fs';
import { tmpdir } from 'os';
import { basename, join } from 'path';
import { fileURLToPath, pathToFileURL } from 'url';

/** The space makes every URI of a file in it percent-encoded. */
export const APP_DIRECTORY = fs.mkdtempSync(join(tmpdir(), 'beltline app '));
const CACHE_DIRECTORY = join(APP_DIRECTORY, 'Caches');
const TEMPORARY_DIRECTORY = join(APP_DIRECTORY, 'tmp');
const INBOX_DIRECTORY = join(TEMPORARY_DIRECTORY, 'app.beltline-Inbox');

const androidDocuments = new Map<string, string>();

/** The library strips the scheme and does not percent-decode. */
function toPath(pathOrUri: string) {
  return pathOrUri.replace(/^file:\/\//, '');
}

export const fileSystem = {
  CachesDirectoryPath: CACHE_DIRECTORY,
  TemporaryDirectoryPath: `${TEMPORARY_DIRECTORY}/`,
  mkdir: async path => fs.mkdirSync(toPath(path), { recursive: true }),
  writeFile: async (path, text, encoding) => fs.writeFileSync(toPath(path), text, encoding),
  readFile: async (path, encoding) => fs.readFileSync(toPath(path), encoding),
  stat: async path => ({ size: fs.statSync(toPath(path)).size }),
  readDir: async path => fs.readdirSync(path).map(name => ({ name, path: join(path, name) })),
  // Recursive, and rejects a missing path as Android does.
  unlink: async path => fs.rmSync(toPath(path), { recursive: true }),
};

/** The native module behind `share.open`. */
export const presentShareSheet = jest.fn();

export const share = {
  async open({ url, type, failOnCancel = true }) {
    const path = fileURLToPath(url);
    if (!path.startsWith(CACHE_DIRECTORY)) {
      throw new Error('Failed to find configured root');
    }
    const text = fs.readFileSync(path, 'utf8');
    const result = await presentShareSheet({ name: basename(path), mimeType: type, text });
    if (!result.success && failOnCancel) {
      throw new Error('User did not share');
    }
    return result;
  },
};

/** iOS moves the picked file. Android copies its stream, and fails when that is empty. */
function transferDocument(uri: string, destinationPath: string) {
  if (uri.startsWith('file://')) {
    fs.renameSync(fileURLToPath(uri), destinationPath);
    return;
  }
  fs.writeFileSync(destinationPath, androidDocuments.get(uri));
  if (fs.statSync(destinationPath).size === 0) {
    throw new Error('No data was copied to the destination file');
  }
}

export const picker = {
  types: { allFiles: '*/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => typeof error === 'object' && error !== null && 'code' in error,
  pick: jest.fn(),
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    const directory = join(CACHE_DIRECTORY, randomUUID().toUpperCase());
    const path = join(directory, fileName);
    fs.mkdirSync(directory);
    try {
      transferDocument(uri, path);
      return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(path).href }];
    } catch (error) {
      return [{ status: 'error', sourceUri: uri, copyError: error.message }];
    }
  },
};

/** Sets the result of the next pick. A provider may report a null `size`. */
export function setNextPick(platform: 'ios' | 'android', text: string, size = text.length) {
  const name = 'my weight.csv';
  let uri = 'content://com.android.providers.downloads.documents/document/msf%3A42';
  if (platform === 'ios') {
    fs.writeFileSync(join(INBOX_DIRECTORY, name), text);
    uri = pathToFileURL(join(INBOX_DIRECTORY, name)).href;
  } else {
    androidDocuments.set(uri, text);
  }
  picker.pick.mockResolvedValueOnce([{ uri, name, size }]);
}

export function resetAppDirectory() {
  fs.rmSync(APP_DIRECTORY, { recursive: true });
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  fs.mkdirSync(INBOX_DIRECTORY, { recursive: true });
}

export function listAppFileNames() {
  const entries = fs.readdirSync(APP_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}
