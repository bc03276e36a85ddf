import type pg from 'pg';

import type { ServiceContext } from '../context.js';
import { ApiError } from '../http/errors.js';
import { LIMITS } from '../limits.js';
import { findShortestWalkingOrder } from '../routing/shortestOrder.js';
import type { StopOrder, StopOrderRequest, Walk, WalkRequest } from './schemas.js';
import { loadWalkContent } from './walkContent.js';
import { listWalkPlaces, mergeAddressGroups, type WalkPlace } from './walkPlaces.js';
import { routeWalk, type WalkOptions } from './walkRoute.js';

/** Returns an entry for each of `placeIds`: undefined where the place is not published. */
function lookUpPlaces(places: WalkPlace[], placeIds: string[]) {
  return placeIds.map((placeId) => places.find(({ id }) => id === placeId));
}

async function sortStops(stops: WalkPlace[], options: WalkOptions): Promise<WalkPlace[]> {
  const { routingEngine, startPosition, isRoundTrip, signal } = options;
  const fixedPoints = startPosition ? [startPosition] : [];
  const order = await findShortestWalkingOrder(routingEngine, [...fixedPoints, ...stops], {
    hasFixedStart: startPosition !== undefined,
    isRoundTrip,
    signal,
  });
  return order.flatMap((pointIndex) => stops[pointIndex - fixedPoints.length] ?? []);
}

export async function createWalk(
  pool: pg.Pool,
  { placeIds, keepsOrder }: WalkRequest,
  options: WalkOptions,
): Promise<Walk> {
  const places = lookUpPlaces(await listWalkPlaces(pool, options.language), placeIds);
  const unavailablePlaceIds = placeIds.filter((_placeId, index) => !places[index]);
  const stops = mergeAddressGroups(places.filter((place) => place !== undefined));
  if (stops.length < LIMITS.tourMinStops) {
    const message = `expected ${LIMITS.tourMinStops} published places at different addresses`;
    throw new ApiError('too_few_stops', `placeIds: ${message}`, {
      fields: [{ field: 'placeIds', message }],
      limit: LIMITS.tourMinStops,
      placeIds: unavailablePlaceIds,
    });
  }
  const walk = await routeWalk(keepsOrder ? stops : await sortStops(stops, options), options);
  return { ...(await loadWalkContent(pool, walk, options)), unavailablePlaceIds };
}

export async function orderTourStops(
  { pool, routingEngine }: ServiceContext,
  { placeIds, keepsFirstStop = false }: StopOrderRequest,
  signal: AbortSignal,
): Promise<StopOrder> {
  const places = lookUpPlaces(await listWalkPlaces(pool, 'de'), placeIds);
  const visibleStops = places.flatMap((place, index) => (place ? { ...place, index } : []));
  const hiddenIndexes = places.flatMap((place, index) => (place ? [] : index));
  const order = await findShortestWalkingOrder(routingEngine, visibleStops, {
    hasFixedStart: keepsFirstStop,
    isRoundTrip: false,
    signal,
  });
  const visibleIndexes = order.flatMap((pointIndex) => visibleStops[pointIndex]?.index ?? []);
  return { indexes: [...visibleIndexes, ...hiddenIndexes] };
}
