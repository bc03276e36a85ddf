import { hash } from 'node:crypto';

/** Hashes in one call, which takes a fraction of the time of the Hash object that Express creates. */
export function createEtag(body: Buffer): string {
  return `W/"${hash('sha1', body, 'base64url')}"`;
}
