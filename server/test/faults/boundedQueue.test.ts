import { setImmediate } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { createBoundedQueue } from '../../src/boundedQueue.js';

const createQueue = () => createBoundedQueue({ name: 'test', concurrency: 1, maxWaitingCount: 1 });

test('a task beyond maxWaitingCount is rejected with a retry delay', async () => {
  const enqueueTask = createQueue();

  const results = await Promise.allSettled([1, 2, 3].map(() => enqueueTask(() => setImmediate())));

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'service_unavailable', details: { retryAfterSec: 5 } } },
  ]);
});

test('a task that is aborted while it waits never runs', async () => {
  const enqueueTask = createQueue();
  const controller = new AbortController();
  const runTask = vi.fn(() => setImmediate());
  void enqueueTask(() => setImmediate());
  const result = enqueueTask(runTask, { signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(runTask).not.toHaveBeenCalled();
});

test('a task that is aborted while it runs keeps its slot', async () => {
  const enqueueTask = createQueue();
  const controller = new AbortController();
  const events: string[] = [];
  async function runFirstTask() {
    controller.abort();
    await setImmediate();
    events.push('first ended');
  }

  await Promise.all([
    enqueueTask(runFirstTask, { signal: controller.signal }),
    enqueueTask(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});
