import { Directory, File, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';

import type { FileAdapter } from '../types';

const getFile = (path: string) => new File(Paths.document, path);
const getDirectory = (path: string) => new Directory(Paths.document, path);

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** An overwriting move deletes its target first, so a terminated app can leave only this file. */
function applyPendingWrite(path: string): void {
  const pendingFile = getFile(`${path}.pending`);
  if (pendingFile.exists) pendingFile.moveSync(getFile(path), { overwrite: true });
}

export const fileAdapter: FileAdapter = {
  async readText(path) {
    applyPendingWrite(path);
    const file = getFile(path);
    return file.exists ? file.text() : null;
  },

  async writeText(path, text) {
    // File.write is not atomic, and a terminated app must not leave a truncated file at `path`.
    const temporaryFile = prepareFile(`${path}.partial`);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(text);
    temporaryFile.moveSync(getFile(`${path}.pending`), { overwrite: true });
    applyPendingWrite(path);
  },

  async remove(path) {
    applyPendingWrite(path);
    // `exists` is false when the entry is of the other kind.
    [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete();
  },

  async listDirectory(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  resolveUri: (path) => getFile(path).uri,

  async copyFromUri(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
  },

  async download({ url, path, signal, onProgress }) {
    await File.downloadFileAsync(url, prepareFile(path), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
  },

  async unzip(archivePath, directoryPath) {
    const directory = getDirectory(directoryPath);
    directory.create({ intermediates: true, idempotent: true });
    // react-native-zip-archive removes the file:// prefix but does not percent-decode.
    await unzip(decodeURIComponent(getFile(archivePath).uri), decodeURIComponent(directory.uri));
  },

  getFreeBytes: async () => Paths.availableDiskSpace,
};
