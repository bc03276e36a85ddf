/** Returns a function that runs its tasks one at a time, in the order of the calls. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();
  return <Result>(runTask: () => Promise<Result>): Promise<Result> => {
    const task = previousTask.then(runTask);
    // Resolving to undefined also releases the result, which can be large.
    previousTask = task.then(
      () => undefined,
      () => undefined,
    );
    return task;
  };
}
