import { expect, test, vi } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { createEmail, createWrongCode, requestCode, verifyCode } from '../support/emailCodes.js';
import { startSecondInstance } from '../support/instances.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
}

test('hold no token, code, email, search text, coordinate or client address', async () => {
  const { lines, logger } = createRecordingLogger();
  const instance = await startSecondInstance(server, { logger });
  const email = createEmail();
  const point = { lat: 50.112233, lon: 8.684455 };

  const code = await requestCode(instance, email);
  await verifyCode(instance, email, createWrongCode(code)).expect(400);
  const { token } = (await verifyCode(instance, email, code).expect(200)).body;
  await instance.api.get('/me').auth(token, { type: 'bearer' }).expect(200);
  await instance.api.get('/tours/code/K7M2QX');
  await instance.api.get('/unknown/K7M2QX');
  await instance.api.get('/search?q=Paulskirche');
  await instance.api.post('/auth/request').type('json').send(`{"email":${email}}`).expect(400);
  await instance.api
    .post('/route')
    .send({ points: [point, point] })
    .expect(503);
  await vi.waitFor(() => expect(JSON.parse(lines.at(-1) ?? '').route).toBe('/route'));

  const secrets = [token, code, email, 'K7M2QX', 'Paulskirche', '50.1122', '8.6844', '127.0.0.1'];
  expect(secrets.filter((secret) => lines.join().includes(secret))).toEqual([]);
});

test('give the method, route pattern, status and duration of a request as JSON', async () => {
  const { lines, logger } = createRecordingLogger();
  const instance = await startSecondInstance(server, { logger });

  await instance.api.get('/tours/code/K7M2QX');

  await vi.waitFor(() => expect(lines).toHaveLength(1));
  expect(JSON.parse(lines[0] ?? '')).toMatchObject({
    method: 'GET',
    route: '/tours/code/:code',
    status: 404,
    durationMs: expect.any(Number),
  });
});

test.each([
  ['a failed cast', 'SELECT $1::text::uuid', '22P02'],
  ['a malformed text search', `SELECT to_tsquery($1 || ' & &')`, '42601'],
  ['a violated constraint', 'INSERT INTO users (email) VALUES ($1)', '23514'],
])('leave out the value that PostgreSQL quotes after %s', async (_name, statement, code) => {
  const { lines, logger } = createRecordingLogger();

  await server.pool
    .query(statement, ['Paulskirche'])
    .catch((err) => logger.error({ err }, 'Request failed'));

  expect(JSON.parse(lines[0] ?? '').err.code).toBe(code);
  expect(lines[0]).not.toContain('Paulskirche');
});
