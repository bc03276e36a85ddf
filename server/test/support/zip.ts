import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

/** Returns the archive's contents by file name. */
export async function readZipFiles(bytes: Buffer): Promise<Map<string, Buffer>> {
  const zip = await promisify<Buffer, ZipFile>(yauzl.fromBuffer)(bytes);
  const entries: Entry[] = [];
  zip.on('entry', (entry: Entry) => entries.push(entry));
  await once(zip, 'end');
  const files = new Map<string, Buffer>();
  for (const entry of entries) {
    files.set(entry.fileName, await buffer(await promisify(zip.openReadStream.bind(zip))(entry)));
  }
  return files;
}
