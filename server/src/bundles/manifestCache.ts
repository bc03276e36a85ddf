import { LRUCache } from 'lru-cache';

import type { ServiceContext } from '../context.js';
import { createSharedReader } from '../database/sharedReader.js';
import { createTourNotFoundError } from '../tours/errors.js';
import { loadPublishedManifest } from './manifest.js';
import type { TourBundleManifest } from './schemas.js';

const MAX_ENTRY_COUNT = 100;

// An educator's tour is outside the content version, but each write gives its row a new xmin.
const VERSION_STATEMENT = {
  name: 'read_tour_version',
  text: `SELECT concat_ws(' ', tours.id, tours.xmin, content_version.version) AS key,
           tours.is_route_provisional AS "isRouteProvisional"
         FROM tours, content_version WHERE tours.id = $1`,
};

/** Answers with one small query for as long as neither the tour nor other content changes. */
export function createManifestCache({ pool, routingEngine }: ServiceContext) {
  const readVersion = createSharedReader<{ key: string; isRouteProvisional: boolean }>(
    pool,
    VERSION_STATEMENT,
  );
  const cache = new LRUCache<string, TourBundleManifest, string>({
    max: MAX_ENTRY_COUNT,
    fetchMethod: (_key, _staleValue, { context: tourId }) =>
      loadPublishedManifest({ pool, routingEngine }, tourId),
    ignoreFetchAbort: true,
  });
  return {
    /** Throws `tour_not_found` unless the tour is published. */
    async getManifest(tourId: string): Promise<TourBundleManifest> {
      const [version] = await readVersion(tourId);
      if (!version) throw createTourNotFoundError();
      // The return of the routing graph changes no row.
      const isReroutable = version.isRouteProvisional && (await routingEngine.isAvailable());
      return cache.forceFetch(`${version.key} ${isReroutable}`, { context: tourId });
    },
  };
}

export type ManifestCache = ReturnType<typeof createManifestCache>;
