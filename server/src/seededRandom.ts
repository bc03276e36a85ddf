import { createHash } from 'node:crypto';

/** Returns a function that yields the same numbers in [0, 1) for the same `seed`. */
export function createSeededRandom(seed: string | number): () => number {
  let digest = Buffer.from(String(seed));
  let offset = digest.length;
  return () => {
    if (offset >= digest.length) {
      digest = createHash('sha512').update(digest).digest();
      offset = 0;
    }
    offset += 4;
    return digest.readUInt32BE(offset - 4) / 2 ** 32;
  };
}
