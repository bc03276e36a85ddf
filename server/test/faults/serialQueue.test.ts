import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { createSerialQueue } from '../../src/serialQueue.js';

test('a task starts only after the previous one has ended', async () => {
  const enqueueTask = createSerialQueue();
  const events: string[] = [];
  async function runTask(name: string) {
    events.push(`start ${name}`);
    await setImmediate();
    events.push(`end ${name}`);
  }

  await Promise.all(['a', 'b'].map((name) => enqueueTask(() => runTask(name))));

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('a failed task rejects only its own caller', async () => {
  const enqueueTask = createSerialQueue();

  const results = await Promise.allSettled([
    enqueueTask(() => Promise.reject(new Error('failed'))),
    enqueueTask(() => Promise.resolve('result')),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'result' }]);
});
