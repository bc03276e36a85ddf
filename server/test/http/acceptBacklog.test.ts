import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { MAX_BATCH_SIZE, serveAfterAcceptBacklog } from '../../src/http/acceptBacklog.js';

const CONNECTION_COUNT = 20;

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** Returns the number of accepted connections at the time of the first request of a burst. */
async function countAcceptedAtFirstRequest(acceptDurationMs: number): Promise<number | undefined> {
  let acceptedCount = 0;
  const counts: number[] = [];
  const server = createServer().on('connection', () => {
    acceptedCount += 1;
    vi.advanceTimersByTime(acceptDurationMs);
  });
  serveAfterAcceptBacklog(server, (_request, response) => {
    counts.push(acceptedCount);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  function sendRequest() {
    const socket = connect(port, '127.0.0.1');
    socket.write('GET / HTTP/1.0\r\n\r\n');
    return text(socket);
  }
  await Promise.all(Array.from({ length: CONNECTION_COUNT }, sendRequest));
  server.close();
  return counts[0];
}

test('a burst of connections is accepted before its requests are served', async () => {
  expect(await countAcceptedAtFirstRequest(0)).toBe(CONNECTION_COUNT);
});

test('a long burst does not defer requests until its end', async () => {
  expect(await countAcceptedAtFirstRequest(100)).toBeLessThan(CONNECTION_COUNT);
});

test('deferred requests are served in order, one batch per turn', async () => {
  const server = createServer();
  const servedUrls: unknown[] = [];
  serveAfterAcceptBacklog(server, ({ url }) => servedUrls.push(url));
  const urls = Array.from({ length: MAX_BATCH_SIZE + 1 }, (_item, index) => `/${index}`);

  server.emit('connection', new PassThrough());
  for (const url of urls) server.emit('request', { url });
  while (servedUrls.length === 0) await setImmediate();

  expect(servedUrls).toEqual(urls.slice(0, MAX_BATCH_SIZE));
  await setImmediate();
  expect(servedUrls).toEqual(urls);
});
