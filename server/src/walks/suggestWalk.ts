import { getDistance } from 'geolib';
import type pg from 'pg';

import type { Coordinate } from '../http/schemas.js';
import { LIMITS, METERS_PER_MINUTE, MINUTES_PER_STOP } from '../limits.js';
import { createSeededRandom } from '../seededRandom.js';
import type { WalkArea, WalkSuggestion, WalkSuggestionRequest } from './schemas.js';
import { DETOUR_FACTOR, selectStops, type SelectionOptions } from './stopSelection.js';
import { loadWalkContent } from './walkContent.js';
import {
  getStopKey,
  listWalkPlaces,
  matchesFilter,
  mergeAddressGroups,
  type WalkPlace,
} from './walkPlaces.js';
import { hasStreetNearby, type WalkOptions } from './walkRoute.js';

const MAX_CANDIDATE_COUNT = 150;
const MAX_SENSITIVE_ATTEMPT_COUNT = 5;
const MAX_AREA_ATTEMPT_COUNT = 20;
// A weight grows by a random share of up to this, so that seeds give different walks.
const WEIGHT_VARIATION = 0.6;
const PREVIOUS_STOP_WEIGHT_FACTOR = 0.1;

/** The longest straight line to a stop of a walk with the least number of stops. */
function calculateMaxDistanceM({ durationMin, isRoundTrip }: SelectionOptions): number {
  const walkingMin = durationMin - LIMITS.tourMinStops * MINUTES_PER_STOP;
  return (walkingMin * METERS_PER_MINUTE) / (isRoundTrip ? 2 : 1);
}

const sortByDistance = (places: WalkPlace[], origin: Coordinate) =>
  places
    .map((place) => ({ place, distanceM: getDistance(origin, place) }))
    .sort((first, second) => first.distanceM - second.distanceM);

/** Returns the places within the maximum distance, by descending score, with their weights for this request. */
function listCandidates(
  places: WalkPlace[],
  { randomSeed = 0, previousPlaceIds }: WalkSuggestionRequest,
  options: SelectionOptions,
): WalkPlace[] {
  const getRandom = createSeededRandom(randomSeed);
  const previousIds = new Set(previousPlaceIds);
  const previousStopKeys = new Set(places.filter(({ id }) => previousIds.has(id)).map(getStopKey));
  const maxDistanceM = calculateMaxDistanceM(options);
  return sortByDistance(places, options.startPosition)
    .filter(({ distanceM }) => distanceM <= maxDistanceM)
    .map(({ place, distanceM }) => {
      const factor = previousStopKeys.has(getStopKey(place)) ? PREVIOUS_STOP_WEIGHT_FACTOR : 1;
      const weight = place.weight * factor * (1 + getRandom() * WEIGHT_VARIATION);
      const score = weight / (MINUTES_PER_STOP + distanceM / METERS_PER_MINUTE);
      return { place: { ...place, weight }, score };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ place }) => place);
}

/** One distant place with a high weight can fill `durationMin`. The fallback ignores weights. */
async function selectStopsWithFallback(
  candidates: WalkPlace[],
  options: SelectionOptions,
  requiredStops: WalkPlace[],
) {
  const unweightedCandidates = candidates.map((place) => ({ ...place, weight: 1 }));
  for (const places of [candidates, unweightedCandidates]) {
    const walk = await selectStops(places, options, requiredStops);
    if (walk && walk.places.length >= LIMITS.tourMinStops) return walk;
  }
  return null;
}

/** The topic's highest-scoring sensitive place, and then its nearest ones. */
function listSensitiveStops(candidates: WalkPlace[], topicId: string, origin: Coordinate) {
  const places = candidates.filter((place) => place.isSensitive && place.topicId === topicId);
  const nearestPlaces = sortByDistance(places, origin)
    .slice(0, MAX_SENSITIVE_ATTEMPT_COUNT)
    .map(({ place }) => place);
  return new Set([...places.slice(0, 1), ...nearestPlaces]);
}

/** The topics of `stops` that have a sensitive category but no such stop. */
function listUncoveredTopicIds(stops: WalkPlace[]): string[] {
  const hasSensitiveStop = (topicId: string) =>
    stops.some((stop) => stop.topicId === topicId && stop.isSensitive);
  return stops
    .filter(({ hasSensitiveTopic, topicId }) => hasSensitiveTopic && !hasSensitiveStop(topicId))
    .map(({ topicId }) => topicId);
}

/** For each topic with sensitive categories, the walk includes such a place if one is a candidate. */
async function planWalk(candidates: WalkPlace[], options: SelectionOptions) {
  if (!(await hasStreetNearby(options.startPosition, options))) return null;
  const topCandidates = candidates.slice(0, MAX_CANDIDATE_COUNT);
  const requiredStops: WalkPlace[] = [];
  const attemptedTopicIds = new Set<string>();
  let walk = await selectStopsWithFallback(topCandidates, options, requiredStops);
  const findNextTopicId = () =>
    listUncoveredTopicIds(walk?.places ?? []).find((topicId) => !attemptedTopicIds.has(topicId));

  for (let topicId = findNextTopicId(); topicId; topicId = findNextTopicId()) {
    attemptedTopicIds.add(topicId);
    for (const stop of listSensitiveStops(candidates, topicId, options.startPosition)) {
      const otherWalk = await selectStopsWithFallback(topCandidates, options, [
        ...requiredStops,
        stop,
      ]);
      if (!otherWalk) continue;
      walk = otherWalk;
      requiredStops.push(stop);
      break;
    }
  }
  return walk;
}

/** Finds the nearest place from which the same request gives a walk. */
async function findNearestArea(
  places: WalkPlace[],
  request: WalkSuggestionRequest,
  options: SelectionOptions,
): Promise<WalkArea | null> {
  const neighborRadiusM = calculateMaxDistanceM(options) / DETOUR_FACTOR;
  let attemptCount = 0;
  for (const { place, distanceM } of sortByDistance(places, options.startPosition)) {
    const isNeighbor = (other: WalkPlace) =>
      other !== place && getDistance(place, other) <= neighborRadiusM;
    const position = { lat: place.lat, lon: place.lon };
    if (!(await hasStreetNearby(position, options)) || !places.some(isNeighbor)) continue;
    const areaOptions = { ...options, startPosition: position };
    if (await planWalk(listCandidates(places, request, areaOptions), areaOptions)) {
      return { position, distanceM, placeId: place.id, title: place.title, address: place.address };
    }
    if (++attemptCount === MAX_AREA_ATTEMPT_COUNT) break;
  }
  return null;
}

export async function suggestWalk(
  pool: pg.Pool,
  request: WalkSuggestionRequest,
  walkOptions: WalkOptions,
): Promise<WalkSuggestion> {
  const { startPosition, durationMin, filter = {} } = request;
  const options = { ...walkOptions, startPosition, durationMin };
  const allPlaces = await listWalkPlaces(pool, options.language);
  const places = mergeAddressGroups(allPlaces.filter((place) => matchesFilter(place, filter)));
  const walk = await planWalk(listCandidates(places, request, options), options);
  return walk
    ? { walk: await loadWalkContent(pool, walk, options), nearestArea: null }
    : { walk: null, nearestArea: await findNearestArea(places, request, options) };
}
