import { Writable } from 'node:stream';

import { describe, expect, it } from 'vitest';

import { createLogger } from '../../src/logger.js';
import { createImage } from '../support/mediaFixtures.js';
import { startInstance, useTestServer } from '../support/testServer.js';

const server = useTestServer();

describe('errors', () => {
  it('answers an unknown path with a JSON 404', async () => {
    const response = await server.api.get('/unknown').expect(404);
    expect(response.body.code).toBe('not_found');
  });

  it('names the invalid field', async () => {
    const response = await server.api.get('/places/7').expect(400);
    expect(response.body).toMatchObject({
      code: 'validation_failed',
      details: { fields: [{ field: 'id' }] },
    });
  });

  it.each(['%00', '%E0%A4%A'])('refuses %s in a path with 400', async (text) => {
    const response = await server.api.get(`/tours/code/${text}`).expect(400);
    expect(response.body.code).toBe('validation_failed');
  });

  it('refuses malformed JSON with 400', async () => {
    const response = await server.api.post('/route').type('json').send('{"points":').expect(400);
    expect(response.body.code).toBe('validation_failed');
  });

  it('names the limit of an oversized JSON body', async () => {
    const response = await server.api
      .post('/route')
      .send({ text: 'x'.repeat(300_000) })
      .expect(413);
    expect(response.body.details.limit).toBe(256 * 1024);
  });
});

describe('access', () => {
  it('refuses a request without a token with 401', async () => {
    const response = await server.api.post('/media').expect(401);
    expect(response.body.code).toBe('unauthenticated');
  });

  it('refuses an expired session with 401', async () => {
    const { api, user } = await server.signIn('editor');
    await server.pool.query('UPDATE sessions SET expires_at = now() WHERE user_id = $1', [user.id]);
    const response = await api.post('/media').expect(401);
    expect(response.body.code).toBe('unauthenticated');
  });

  it('applies a revoked role to the next request', async () => {
    const { api, user } = await server.signIn('contributor');
    await server.pool.query(`UPDATE users SET roles = '{educator}' WHERE id = $1`, [user.id]);
    const response = await api.post('/media').expect(403);
    expect(response.body.code).toBe('forbidden');
  });

  it('ignores an invalid token on a public read', async () => {
    const response = await server.api.get('/places').auth('invalid', { type: 'bearer' });
    expect(response.status).toBe(200);
  });

  it('marks a private response as no-store', async () => {
    const { api } = await server.signIn('contributor');
    const response = await api
      .post('/media')
      .attach('file', await createImage().png().toBuffer(), 'a.png');
    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('allows no other origin unless the entry point names it', async () => {
    const response = await server.api.get('/city').set('Origin', 'http://localhost:8082');
    expect(response.headers['access-control-allow-origin']).toBeUndefined();
  });
});

describe('logs', () => {
  it('hold the route pattern, and no code, search text or token', async () => {
    let logText = '';
    const destination = new Writable({
      write(chunk, _encoding, callback) {
        logText += chunk;
        callback();
      },
    });
    const logger = createLogger('debug', destination);
    const instance = await startInstance(server.context.config, { logger });

    await instance.api.get('/tours/code/K7M2QX').auth('secret-token', { type: 'bearer' });
    await instance.api.get('/search?q=Paulskirche');
    await instance.api.get('/unknown/K7M2QX');
    await instance.stop();

    expect(logText).toContain('/tours/code/:code');
    expect(logText).not.toMatch(/K7M2QX|Paulskirche|secret-token/);
  });
});
