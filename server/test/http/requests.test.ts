import { once } from 'node:events';
import { request } from 'node:http';

import { describe, expect, it } from 'vitest';

import { createImage } from '../support/mediaFixtures.js';
import { useTestServer } from '../support/testServer.js';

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

  it('refuses an oversized upload by its Content-Length, before the body arrives', async () => {
    const { token } = await server.signIn('contributor');
    const upload = request(`${server.url}/media`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'multipart/form-data; boundary=x',
        'Content-Length': 1024 ** 3,
      },
    });
    upload.flushHeaders();
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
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

  it('allows no other origin', async () => {
    const response = await server.api.get('/city').set('Origin', 'http://localhost:8082');
    expect(response.headers['access-control-allow-origin']).toBeUndefined();
  });
});

describe('security headers', () => {
  it.each(['/city', '/unknown', '/delete-account'])('are set on %s', async (path) => {
    const { headers } = await server.api.get(path);
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining('default-src'),
      'strict-transport-security': expect.stringContaining('max-age'),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers['x-powered-by']).toBeUndefined();
  });
});
