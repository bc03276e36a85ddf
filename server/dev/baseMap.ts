import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { Router } from 'express';

import type { ServiceContext } from '../src/context.js';
import { readOsmExtract } from '../src/streets/osmExtract.js';
import { findStreetVersion } from '../src/streets/queries.js';
import { getExtractPath, getVersionDirectory } from '../src/streets/storage.js';
import { createBaseMapFeatures } from './baseMapFeatures.js';

async function encodeBaseMap(storageDirectory: string, version: string | null): Promise<Buffer> {
  const extractPath = version && getExtractPath(getVersionDirectory(storageDirectory, version));
  const features = extractPath ? createBaseMapFeatures(await readOsmExtract(extractPath)) : [];
  return promisify(gzip)(JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Serves the imported street file as GeoJSON. The browser preview draws it in place of Yandex. */
export function createBaseMapRouter({ pool, config }: ServiceContext): Router {
  let cached: { version: string | null; body: Promise<Buffer> } | undefined;

  return Router().get('/dev/base-map.json', async (_request, response) => {
    const version = await findStreetVersion(pool);
    if (cached?.version !== version) {
      cached = { version, body: encodeBaseMap(config.storageDirectory, version) };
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
