import { setImmediate } from 'node:timers/promises';

import pg from 'pg';
import { expect, test } from 'vitest';

import { shareRead } from '../../src/database/sharedReader.js';

const pool = new pg.Pool();

function createCountingRead() {
  let readCount = 0;
  return async () => (readCount += 1);
}

test('the calls of one turn share a read per key', async () => {
  const read = createCountingRead();

  const results = ['a', 'b', 'a'].map((input) => shareRead(pool, ['count', input], read));

  expect(await Promise.all(results)).toEqual([1, 2, 1]);
});

test('calls on different pools share no read', async () => {
  const read = createCountingRead();

  const results = [pool, new pg.Pool()].map((database) => shareRead(database, ['count'], read));

  expect(await Promise.all(results)).toEqual([1, 2]);
});

test('a call neither joins nor waits for a read that has started', async () => {
  void shareRead(pool, ['pending'], () => new Promise(() => undefined));
  await setImmediate();

  expect(await shareRead(pool, ['pending'], async () => 'current')).toBe('current');
});
