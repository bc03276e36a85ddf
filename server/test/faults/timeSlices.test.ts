import { afterEach, expect, test, vi } from 'vitest';

import { mapInSlices } from '../../src/timeSlices.js';

afterEach(() => void vi.useRealTimers());

test('other callbacks run between slow items', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  let hasCallbackRun = false;
  setImmediate(() => (hasCallbackRun = true));

  const results = await mapInSlices(['first', 'second'], (item) => {
    vi.advanceTimersByTime(10);
    return [item, hasCallbackRun];
  });

  expect(results).toEqual([
    ['first', false],
    ['second', true],
  ]);
});
