import { randomUUID } from 'node:crypto';

import type { ServiceContext } from '../context.js';
import { planTourStops } from '../tours/stops.js';
import type { RoutePreview } from './schemas.js';

/** Returns the figures that a tour through `placeIds` would have once saved. */
export async function previewTourRoute(
  context: ServiceContext,
  { placeIds, topicId }: { placeIds: string[]; topicId?: string | null },
  signal: AbortSignal,
): Promise<RoutePreview> {
  const stops = placeIds.map((placeId) => ({ id: randomUUID(), placeId }));
  const { route } = await planTourStops(context, stops, { language: 'de', topicId, signal });
  return {
    distanceM: route.distanceM,
    durationMin: route.durationMin,
    polyline: route.polyline,
    stops: stops.map(({ id }) => {
      const routedStop = route.stops.find((stop) => stop.id === id);
      return { isHidden: !routedStop, isStraightLeg: routedStop?.isStraightLeg ?? false };
    }),
  };
}
