import type { Response } from 'express';

/** For a file whose URL changes with its content. */
export const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable';
/** For an immutable file that is not published, which no proxy may store. */
export const PRIVATE_CACHE_CONTROL = 'private, max-age=31536000, immutable';

/** Sends `fileName` from `directory`, with byte ranges and an ETag. A missing file rejects with 404. */
export function sendStoredFile(
  response: Response,
  directory: string,
  fileName: string,
  cacheControl: string,
): Promise<void> {
  const options = { root: directory, headers: { 'Cache-Control': cacheControl } };
  return new Promise((resolve, reject) => {
    response.sendFile(fileName, options, (error?: NodeJS.ErrnoException) => {
      // Media players often close the connection before the end of a file.
      const isAborted = error?.code === 'ECONNABORTED' || error?.syscall === 'write';
      if (error && !isAborted) reject(error);
      else resolve();
    });
  });
}
