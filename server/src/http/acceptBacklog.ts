import type { RequestListener, Server } from 'node:http';
import { setImmediate } from 'node:timers/promises';

// An endless stream of new connections must not keep requests waiting.
const MAX_DEFERRAL_MS = 1000;
// The queries of one batch are answered before the next, so the first requests also finish first.
export const MAX_BATCH_SIZE = 100;

/**
 * Node accepts one connection per turn of the event loop, and busy turns are long. In a burst, the
 * last connections would wait in the kernel's backlog until all other clients have finished. So
 * `listener` receives requests, in order and in batches, after turns that accepted no connection.
 */
export function serveAfterAcceptBacklog(server: Server, listener: RequestListener): void {
  const deferredRequests: { deadlineMs: number; serve: () => void }[] = [];
  let hasAccepted = false;
  let isDeferring = false;

  async function serveDeferredRequests(): Promise<void> {
    isDeferring = true;
    let hasBacklog;
    do {
      await setImmediate();
      hasBacklog = hasAccepted;
      hasAccepted = false;
      const isOverdue = performance.now() >= (deferredRequests[0]?.deadlineMs ?? Infinity);
      if (hasBacklog && !isOverdue) continue;
      for (const { serve } of deferredRequests.splice(0, MAX_BATCH_SIZE)) serve();
    } while (hasBacklog || deferredRequests.length > 0);
    isDeferring = false;
  }

  server.on('connection', () => {
    hasAccepted = true;
    if (!isDeferring) void serveDeferredRequests();
  });
  server.on('request', (request, response) => {
    const serve = () => listener(request, response);
    if (isDeferring)
      deferredRequests.push({ deadlineMs: performance.now() + MAX_DEFERRAL_MS, serve });
    else serve();
  });
}
