import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileTransfer, OutgoingFile, PickedFile, ShareOutcome } from '../FileTransfer';

/** On Android, the share library's FileProvider exposes only the cache directory. */
const EXPORT_DIRECTORY_NAME = 'exports';
const EXPORT_DIRECTORY_PATTERN = new RegExp(`^${EXPORT_DIRECTORY_NAME}$`);
/** `keepLocalCopy` creates a directory named by a UUID for each call, even a failed one. */
const COPY_DIRECTORY_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
/** iOS copies a picked file to `tmp/<bundle id>-Inbox`, where it stays until it is moved. */
const INBOX_DIRECTORY_PATTERN = /-Inbox$/;

async function listPaths(directory: string, namePattern = /./): Promise<string[]> {
  const entries = await readDir(directory);
  return entries.filter(entry => namePattern.test(entry.name)).map(entry => entry.path);
}

async function deletePaths(paths: string[]): Promise<void> {
  await Promise.all(paths.map(path => unlink(path)));
}

async function deletePickedCopies(): Promise<void> {
  await deletePaths(await listPaths(CachesDirectoryPath, COPY_DIRECTORY_PATTERN));
  for (const inbox of await listPaths(TemporaryDirectoryPath, INBOX_DIRECTORY_PATTERN)) {
    await deletePaths(await listPaths(inbox));
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  await deletePaths(await listPaths(CachesDirectoryPath, EXPORT_DIRECTORY_PATTERN));
  await deletePickedCopies();
}

/** Leaves the file in the cache, because Android can resolve before the receiver has read it. */
async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<ShareOutcome> {
  const directory = `${CachesDirectoryPath}/${EXPORT_DIRECTORY_NAME}`;
  const path = `${directory}/${name}`;
  await mkdir(directory);
  await writeFile(path, text, 'utf8');
  const result = await Share.open({
    url: `file://${encodeURI(path)}`,
    type: mimeType,
    failOnCancel: false,
  });
  return result.success ? 'shared' : 'cancelled';
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // Android providers label JSON and CSV inconsistently, so no type is filtered out.
    const [pickedDocument] = await pick({ type: types.allFiles });
    return pickedDocument;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns the path of the copy. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  // The file system library strips `file://` but does not percent-decode.
  return decodeURIComponent(copy.localUri);
}

async function pickFile(): Promise<PickedFile | null> {
  const pickedDocument = await pickDocument();
  if (pickedDocument === null) {
    return null;
  }
  const { uri, name, size } = pickedDocument;
  // The copy is made on demand, so a file that is refused for its reported size is never copied.
  let copyPromise: Promise<string> | undefined;
  const getCopyPath = (): Promise<string> => (copyPromise ??= copyToCache(uri));
  return {
    name: name ?? 'file',
    getSizeBytes: async () => size ?? (await stat(await getCopyPath())).size,
    readText: async () => readFile(await getCopyPath(), 'utf8'),
    release: deletePickedCopies,
  };
}

export const nativeFileTransfer: FileTransfer = { shareFile, pickFile, deleteTemporaryFiles };
