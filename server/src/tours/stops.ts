import type pg from 'pg';

import type { ServiceContext } from '../context.js';
import { executeStatement, queryRows } from '../database/queries.js';
import type { Language } from '../http/language.js';
import type { Coordinate } from '../http/schemas.js';
import { planWalkingRoute, storeWalkingRoute, type WalkingRoute } from './walkingRoute.js';

export interface StopInput {
  id: string;
  placeId: string;
  note?: string | null;
  question?: string | null;
  audioMediaId?: string | null;
  transcript?: string | null;
}

export interface TourPlan {
  stops: StopInput[];
  /** The stops whose place is unknown or not published. The route leaves them out. */
  hiddenStops: StopInput[];
  route: WalkingRoute;
}

interface PlanOptions {
  language: Language;
  /** A curated tour's topic, whose places count as stops while it is a draft. */
  topicId?: string | null;
  signal?: AbortSignal;
}

/** Computes the route. Call it before the transaction, since it uses the pool. */
export async function planTourStops(
  { pool, routingEngine }: Pick<ServiceContext, 'pool' | 'routingEngine'>,
  stops: StopInput[],
  { language, topicId, signal }: PlanOptions,
): Promise<TourPlan> {
  const rows = await queryRows<Coordinate & { id: string; stopIndex: number }>(
    pool,
    `SELECT stop.id, stop.number - 1 AS "stopIndex", place.lat, place.lon
     FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS stop (id, place_id, number)
     JOIN tour_stop_candidates AS place ON place.id = stop.place_id
     WHERE required_tour_topic_id IS NULL OR required_tour_topic_id = $3
     ORDER BY stop.number`,
    [stops.map((stop) => stop.id), stops.map((stop) => stop.placeId), topicId],
  );
  const visibleIndexes = new Set(rows.map((row) => row.stopIndex));
  const inputs = rows.map(({ id, lat, lon }) => ({ id, lat, lon }));
  return {
    stops,
    hiddenStops: stops.filter((_stop, index) => !visibleIndexes.has(index)),
    route: await planWalkingRoute(routingEngine, inputs, { language, signal }),
  };
}

/** Stores the plan's stops and route. The caller has written, and so locked, the tour's row. */
export async function replaceTourStops(
  transaction: pg.PoolClient,
  tourId: string,
  plan: TourPlan,
): Promise<void> {
  await executeStatement(transaction, 'DELETE FROM tour_stops WHERE tour_id = $1', [tourId]);
  await executeStatement(
    transaction,
    `INSERT INTO tour_stops (
       tour_id, id, place_id, note, question, audio_media_id, transcript, sort_index)
     SELECT $1, * FROM jsonb_to_recordset($2) AS stop (
       id uuid, "placeId" uuid, note text, question text, "audioMediaId" uuid, transcript text,
       "sortIndex" integer)`,
    [tourId, JSON.stringify(plan.stops.map((stop, sortIndex) => ({ ...stop, sortIndex })))],
  );
  await storeWalkingRoute(transaction, tourId, plan.route);
}
