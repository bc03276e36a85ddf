import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';

import { createBaseMapRouter } from '../../dev/baseMap.js';
import type { BaseMapFeature } from '../../dev/baseMapFeatures.js';
import { importStreetFixture } from '../support/streets.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('the base map shows the street file that was imported last', async () => {
  const api = supertest(express().use(createBaseMapRouter(server.context)));
  expect((await api.get('/dev/base-map.json')).body.features).toEqual([]);

  await importStreetFixture(server.context);

  const features: BaseMapFeature[] = (await api.get('/dev/base-map.json')).body.features;
  expect(
    features.map(({ properties, geometry }) => ({ ...properties, type: geometry.type })),
  ).toEqual(
    expect.arrayContaining([
      { kind: 'major-road', name: 'Mainkai', type: 'LineString' },
      { kind: 'road', name: 'Domstraße', type: 'LineString' },
      { kind: 'steps', name: null, type: 'LineString' },
      { kind: 'building', name: null, type: 'Polygon' },
      { kind: 'water', name: 'Main', type: 'Polygon' },
    ]),
  );
});
