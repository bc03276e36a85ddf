import type { RequestListener, Server } from 'node:http';
import { setImmediate } from 'node:timers/promises';

// An endless stream of new connections must not keep requests waiting.
const MAX_DEFERRAL_MS = 1000;

/**
 * Node accepts one connection per turn of the event loop, and busy turns are long. In a burst, the
 * last connections would wait in the kernel's backlog until all other clients have finished. So
 * `listener` receives requests only after a turn that has accepted no connection.
 */
export function serveAfterAcceptBacklog(server: Server, listener: RequestListener): void {
  let acceptedCount = 0;
  let pendingDrain: Promise<void> | null = null;

  async function drainBacklog(): Promise<void> {
    const deadlineMs = performance.now() + MAX_DEFERRAL_MS;
    let previousCount;
    // Ends the turn that accepted the first connection.
    await setImmediate();
    do {
      previousCount = acceptedCount;
      await setImmediate();
    } while (acceptedCount > previousCount && performance.now() < deadlineMs);
    pendingDrain = null;
  }

  server.on('connection', () => {
    acceptedCount += 1;
    pendingDrain ??= drainBacklog();
  });
  server.on('request', (request, response) => {
    if (pendingDrain) void pendingDrain.then(() => listener(request, response));
    else listener(request, response);
  });
}
