import { ignoreError } from './ignoreError';

/** Returns a function that runs tasks one after the other, whether or not the previous failed. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(runTask: () => Promise<Result>): Promise<Result> => {
    const task = lastTask.then(runTask);
    lastTask = task.catch(ignoreError);
    return task;
  };
}
