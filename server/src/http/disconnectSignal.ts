import type { Response } from 'express';

/** Aborts when the client disconnects, so that queued work for `response` can be dropped. */
export function createDisconnectSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => {
    // Each abort creates a DOMException with a stack trace.
    if (!response.writableFinished) controller.abort();
  });
  return controller.signal;
}
