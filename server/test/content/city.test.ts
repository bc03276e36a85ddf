import { describe, expect, it } from 'vitest';

import { citySchema } from '../../src/city/schemas.js';
import { createLogger } from '../../src/logger.js';
import { getDatabaseName, runAdministrativeStatement } from '../../dev/databaseAdministration.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ logger: createLogger('silent') });

describe('GET /city', () => {
  it("gives Frankfurt's area and the walking rules by default", async () => {
    const response = await server.api.get('/city').expect(200);
    expect(citySchema.parse(response.body)).toMatchObject({
      bounds: [8.47, 50.01, 8.81, 50.23],
      center: { lat: 50.1106, lon: 8.6821 },
      walkingSpeedKmh: 4.5,
      minutesPerStop: 5,
    });
  });
});

describe('GET /health', () => {
  it('reports that routing is unavailable before streets are imported', async () => {
    const response = await server.api.get('/health').expect(200);
    expect(response.body).toEqual({ status: 'ok', isRoutingAvailable: false });
  });

  it('answers 503 while the database refuses connections, and then recovers', async () => {
    const { databaseUrl } = server.context.config;
    const name = getDatabaseName(databaseUrl);
    await runAdministrativeStatement(databaseUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runAdministrativeStatement(
      databaseUrl,
      'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
    const outageResponse = await server.api.get('/health');
    await runAdministrativeStatement(databaseUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);

    expect(outageResponse.body.code).toBe('service_unavailable');
    await server.api.get('/health').expect(200);
  });
});
