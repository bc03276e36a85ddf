import { randomBytes } from 'node:crypto';
import path from 'node:path';

export const ORIGINAL_FILE_NAME = 'original';
export const REDUCED_FILE_NAME = 'reduced.jpg';

export function getScanDirectory(storageDirectory: string, scanId: string): string {
  return path.join(storageDirectory, 'map-scans', scanId);
}

/** 128 random bits, for a URL that must not be guessable. */
export function createUrlKey(): string {
  return randomBytes(16).toString('hex');
}
