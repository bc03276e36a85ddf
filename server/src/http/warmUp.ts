import { once } from 'node:events';
import { get, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { finished } from 'node:stream/promises';

/** What the app requests when it opens. */
const START_PATHS = ['/city', '/topics', '/places', '/tours', '/historical-maps'];
const TIMEOUT_MS = 5000;

async function requestPath({ address, port }: AddressInfo, path: string) {
  const request = get({
    host: address,
    port,
    path,
    agent: false,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  await finished(response.resume());
}

/** Fills the content cache in German and opens database connections, ahead of the first visitors. */
export async function warmUpServer(server: Server): Promise<void> {
  const address = server.address() as AddressInfo;
  await Promise.all(START_PATHS.map((path) => requestPath(address, path)));
}
