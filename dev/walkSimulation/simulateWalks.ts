import { create, isAxiosError, type AxiosInstance } from 'axios';

import { fetchPlaceList } from '@/services/api/content';
import { fetchRoute } from '@/services/api/routes';
import { fetchTour, fetchTourPage } from '@/services/api/tours';
import type { Route } from '@/types/api';
import type { Coordinate, LocationFix } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';
import { createNavigation, reduceNavigation } from '@/utils/navigation/reduceNavigation';

import { createRandom, generateFixes, type Random } from './generateFixes';
import { TOUR_COURSES, walkTour } from './walkTour';

const MIN_WALK_DISTANCE_M = 200;
const MAX_WALK_DISTANCE_M = 2000;
const MAX_DRAWS_PER_ROUTE = 1000;

export interface SimulationOptions {
  apiUrl: string;
  routeCount: number;
  noiseM: number;
  seed: number;
}

/** The walker never leaves the first route, so every later request is a reroute without cause. */
async function walkRoute(
  client: AxiosInstance,
  destination: Coordinate,
  route: Route,
  fixes: LocationFix[],
) {
  let navigation = createNavigation(destination);
  let isRerouted = false;
  for (const fix of fixes) {
    navigation = reduceNavigation(navigation, { type: 'fixReceived', fix });
    if (!navigation.requestOrigin) continue;
    isRerouted = navigation.route !== null;
    const points = [navigation.requestOrigin, navigation.destination];
    const nextRoute = isRerouted ? await fetchRoute(client, { points }) : route;
    navigation = reduceNavigation(navigation, { type: 'routeReceived', route: nextRoute });
  }
  return { hasArrived: navigation.hasArrived, isRerouted };
}

/** Draws pairs of places until one is a walk inside the street extract. */
async function drawRoute(client: AxiosInstance, places: Coordinate[], random: Random) {
  const drawPlace = () => places[Math.floor(random() * places.length)];
  for (let drawIndex = 0; drawIndex < MAX_DRAWS_PER_ROUTE; drawIndex += 1) {
    const [origin, destination] = [drawPlace(), drawPlace()];
    if (!origin || !destination) break;
    const distanceM = calculateDistanceM(origin, destination);
    if (distanceM < MIN_WALK_DISTANCE_M || distanceM > MAX_WALK_DISTANCE_M) continue;
    try {
      return { destination, route: await fetchRoute(client, { points: [origin, destination] }) };
    } catch (error) {
      if (!isAxiosError(error) || error.status !== 422) throw error;
    }
  }
  throw new Error(`No routable pair among ${places.length} places in ${MAX_DRAWS_PER_ROUTE} draws`);
}

/** Walks every curated tour on each of TOUR_COURSES, and `routeCount` routes through the app's reducers. */
export async function simulateWalks({ apiUrl, routeCount, noiseM, seed }: SimulationOptions) {
  const client = create({ baseURL: apiUrl });
  const random = createRandom(seed);

  const tours = (await fetchTourPage(client, {})).items.filter(({ curated }) => curated);
  const failedTourTitles: string[] = [];
  for (const { id } of tours) {
    const tour = await fetchTour(client, id);
    for (const course of TOUR_COURSES) {
      if (!walkTour(tour, course, noiseM, random))
        failedTourTitles.push(`${tour.title}, ${course}`);
    }
  }

  const places = (await fetchPlaceList(client)).places.map(({ lat, lon }) => ({ lat, lon }));
  const totals = { arrivalCount: 0, reroutedWalkCount: 0, routeDistanceM: 0 };
  for (let routeIndex = 0; routeIndex < routeCount; routeIndex += 1) {
    const { destination, route } = await drawRoute(client, places, random);
    const fixes = generateFixes(route.polyline, noiseM, random);
    const { hasArrived, isRerouted } = await walkRoute(client, destination, route, fixes);
    totals.arrivalCount += Number(hasArrived);
    totals.reroutedWalkCount += Number(isRerouted);
    totals.routeDistanceM += route.distanceM;
  }

  return { tourCount: tours.length, failedTourTitles, routeCount, ...totals };
}
