import { expect, onTestFinished, test } from 'vitest';

import { createApp } from '../../src/app.js';
import { warmUpServer } from '../../src/http/warmUp.js';
import { closeGracefully, listen } from '../../src/server.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('the warm-up requests only paths that the API serves', async () => {
  const httpServer = await listen(createApp(server.context), 0, '127.0.0.1');
  onTestFinished(() => closeGracefully(httpServer));
  const responses: { statusCode: number }[] = [];
  httpServer.on('request', (_request, response) => responses.push(response));

  await warmUpServer(httpServer);

  expect(new Set(responses.map(({ statusCode }) => statusCode))).toEqual(new Set([200]));
});
