import { readdir, utimes } from 'node:fs/promises';
import path from 'node:path';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Makes every entry look a day old, which maintenance waits for before it removes leftovers. */
export async function backdateDirectory(directory: string): Promise<void> {
  const time = new Date(Date.now() - DAY_MS);
  for (const name of await readdir(directory, { recursive: true })) {
    await utimes(path.join(directory, name), time, time);
  }
}
