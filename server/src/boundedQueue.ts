import PQueue from 'p-queue';

import { ApiError } from './http/errors.js';

const RETRY_AFTER_SEC = 5;

interface QueueOptions {
  /** Names the queue in the error message. */
  name: string;
  concurrency: number;
  maxWaitingCount: number;
}

export interface TaskOptions {
  /** A task whose signal has aborted by its turn is not run, and rejects with the reason. */
  signal?: AbortSignal;
  /** Waiting tasks with a greater priority start first. Defaults to 0. */
  priority?: number;
}

/**
 * For slow work. Returns a function that enqueues a task, or throws `service_unavailable` when
 * `maxWaitingCount` tasks are waiting. Do not call it while holding a database connection.
 */
export function createBoundedQueue({ name, concurrency, maxWaitingCount }: QueueOptions) {
  const queue = new PQueue({ concurrency });

  return async function enqueueTask<Result>(
    runTask: () => Promise<Result>,
    { signal, priority }: TaskOptions = {},
  ): Promise<Result> {
    if (queue.size >= maxWaitingCount) {
      throw new ApiError('service_unavailable', `The ${name} queue holds ${queue.size} tasks`, {
        retryAfterSec: RETRY_AFTER_SEC,
      });
    }
    // p-queue's own `signal` option would free the slot of a task that is still running.
    const runUnlessAborted = () => {
      signal?.throwIfAborted();
      return runTask();
    };
    return queue.add(runUnlessAborted, { priority: priority ?? 0 });
  };
}
