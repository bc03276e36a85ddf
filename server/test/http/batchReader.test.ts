import { expect, test, vi } from 'vitest';

import { createBatchReader } from '../../src/database/batchReader.js';

test('simultaneous calls share batches of at most maxBatchSize, and each gets its own result', async () => {
  const readBatch = vi.fn(async (inputs: number[]) => inputs.map((input) => input * 10));
  const read = createBatchReader(readBatch, 2);

  expect(await Promise.all([1, 2, 3].map(read))).toEqual([10, 20, 30]);
  expect(readBatch.mock.calls).toEqual([[[1, 2]], [[3]]]);
});

test('a failed batch rejects all of its calls and no others', async () => {
  const readBatch = vi.fn(async (inputs: number[]) => inputs);
  readBatch.mockRejectedValueOnce(new Error('Connection lost'));
  const read = createBatchReader(readBatch, 2);

  const results = await Promise.allSettled([1, 2, 3].map(read));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
});
