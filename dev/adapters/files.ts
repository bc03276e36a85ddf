import axios from 'axios';
import { unzipSync } from 'fflate';
import { createStore, delMany, entries, set } from 'idb-keyval';

import type { FileAdapter } from '@/adapters/types';

import type { Simulator } from '../simulator/types';

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function createFileAdapter(simulator: Simulator): Promise<FileAdapter> {
  const database = createStore('documents', 'files');
  // resolveUri is synchronous, so the blob handles are read before the app starts.
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new WeakMap<Blob, string>();

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    blobs.set(path, blob);
  }

  function listDescendants(path: string): string[] {
    return [...blobs.keys()].filter((filePath) => filePath.startsWith(`${path}/`));
  }

  return {
    readText: async (path) => blobs.get(path)?.text() ?? null,
    writeText: (path, text) => writeBlob(path, new Blob([text])),
    async remove(path) {
      const filePaths = [path, ...listDescendants(path)];
      await delMany(filePaths, database);
      filePaths.forEach((filePath) => blobs.delete(filePath));
    },
    async listDirectory(path) {
      const names = listDescendants(path).map((filePath) =>
        filePath.slice(path.length + 1).replace(/\/.*/, ''),
      );
      return [...new Set(names)];
    },
    resolveUri(path) {
      const blob = blobs.get(path);
      if (!blob) return `blob:missing/${path}`;
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },
    copyFromUri: async (sourceUri, path) => writeBlob(path, await readBlob(sourceUri)),
    async download({ url, path, signal, onProgress }) {
      if (!simulator.getState().isOnline) throw new Error('The simulator is offline');
      const response = await axios.get<Blob>(url, {
        signal,
        responseType: 'blob',
        onDownloadProgress: (event) => onProgress?.(event.loaded),
      });
      await writeBlob(path, response.data);
    },
    async unzip(archivePath, directoryPath) {
      const archive = blobs.get(archivePath);
      if (!archive) throw new Error(`archivePath ${archivePath} does not exist`);
      const files = unzipSync(new Uint8Array(await archive.arrayBuffer()));
      for (const [name, bytes] of Object.entries(files)) {
        await writeBlob(`${directoryPath}/${name}`, new Blob([bytes.slice()]));
      }
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
