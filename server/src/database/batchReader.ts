interface PendingRead<Input, Result> {
  input: Input;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Passes the calls of one event loop turn to `readBatch` together, which returns a result for each
 * input in order. Under load this saves round trips, and a single call waits for no other.
 */
export function createBatchReader<Input, Result>(
  readBatch: (inputs: Input[]) => Promise<Result[]>,
  maxBatchSize: number,
): (input: Input) => Promise<Result> {
  const pendingReads: PendingRead<Input, Result>[] = [];

  function sendBatch(): void {
    const reads = pendingReads.splice(0);
    if (reads.length === 0) return;
    readBatch(reads.map(({ input }) => input)).then(
      (results) => results.forEach((result, index) => reads[index]?.resolve(result)),
      (error: unknown) => reads.forEach(({ reject }) => reject(error)),
    );
  }

  return (input) =>
    new Promise((resolve, reject) => {
      const readCount = pendingReads.push({ input, resolve, reject });
      if (readCount === maxBatchSize) sendBatch();
      else if (readCount === 1) setImmediate(sendBatch);
    });
}
