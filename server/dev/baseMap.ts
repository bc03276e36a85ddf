import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { Router } from 'express';
import { getDistance } from 'geolib';

import type { Config } from '../src/config.js';
import type { ServiceContext } from '../src/context.js';
import { readOsmExtract } from '../src/streets/osmExtract.js';
import { findStreetVersion } from '../src/streets/queries.js';
import { getExtractPath, getVersionDirectory } from '../src/streets/storage.js';
import { createBaseMapFeatures, type BaseMapFeature } from './baseMapFeatures.js';

// The buildings of a whole city would take the preview many seconds to load.
const BUILDING_RADIUS_M = 2000;

function isOutlyingBuilding({ properties, geometry }: BaseMapFeature, { city }: Config): boolean {
  if (properties.kind !== 'building' || geometry.type !== 'Polygon') return false;
  const [lon = 0, lat = 0] = geometry.coordinates[0]?.[0] ?? [];
  return getDistance({ lat, lon }, city.center) > BUILDING_RADIUS_M;
}

async function encodeBaseMap(config: Config, version: string | null): Promise<Buffer> {
  const extractPath =
    version && getExtractPath(getVersionDirectory(config.storageDirectory, version));
  const allFeatures = extractPath ? createBaseMapFeatures(await readOsmExtract(extractPath)) : [];
  const features = allFeatures.filter((feature) => !isOutlyingBuilding(feature, config));
  return promisify(gzip)(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Serves the imported street file as GeoJSON. The browser preview draws it in place of Yandex. */
export function createBaseMapRouter({ pool, config }: ServiceContext): Router {
  let cached: { version: string | null; body: Promise<Buffer> } | undefined;

  return Router().get('/dev/base-map.json', async (_request, response) => {
    const version = await findStreetVersion(pool);
    if (cached?.version !== version) {
      cached = { version, body: encodeBaseMap(config, version) };
    }
    const body = await cached.body;
    response.type('json').set({
      'Content-Encoding': 'gzip',
      'Cache-Control': 'no-cache',
      // This router runs ahead of the API's CORS middleware, and the data is public.
      'Access-Control-Allow-Origin': '*',
    });
    response.send(body);
  });
}
