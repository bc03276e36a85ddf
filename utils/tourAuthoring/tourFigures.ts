import type { City } from '@/types/api';
import type { AuthoredTour, DraftStop } from '@/types/tourAuthoring';
import { calculateDistanceM } from '@/utils/geometry';

/** Routed distance per straight distance, as measured in docs/tour-authoring.md. */
const DETOUR_FACTOR = 1.35;

export interface TourFigures {
  distanceM: number;
  durationMin: number;
  isEstimate: boolean;
  /** In the order of the tour's stops. */
  stops: { isHidden: boolean; isStraightLeg: boolean }[];
}

function estimateTourFigures(
  stops: DraftStop[],
  tour: AuthoredTour | undefined,
  { walkingSpeedKmh, minutesPerStop }: City,
): TourFigures {
  const isHidden = ({ placeId }: DraftStop) =>
    tour?.stops.some((stop) => stop.isHidden && stop.placeId === placeId) ?? false;
  const positions = stops.flatMap((stop) => (isHidden(stop) ? [] : (stop.position ?? [])));
  const straightDistanceM = positions.reduce(
    (sum, position, index) => sum + calculateDistanceM(positions[index - 1] ?? position, position),
    0,
  );
  const distanceM = Math.round(straightDistanceM * DETOUR_FACTOR);
  const walkingMin = Math.round((distanceM / 1000 / walkingSpeedKmh) * 60);
  return {
    distanceM,
    durationMin: walkingMin + positions.length * minutesPerStop,
    isEstimate: positions.length > 1,
    stops: stops.map((stop) => ({ isHidden: isHidden(stop), isStraightLeg: false })),
  };
}

/** The server's figures while the stops are at the same places, and otherwise an estimate. */
export function selectOfflineFigures(
  stops: DraftStop[],
  tour: AuthoredTour | undefined,
  city: City,
): TourFigures {
  const hasSamePlaces =
    tour?.stops.length === stops.length &&
    tour.stops.every((stop, index) => stop.placeId === stops[index]?.placeId);
  return hasSamePlaces ? { ...tour, isEstimate: false } : estimateTourFigures(stops, tour, city);
}

export function countHiddenStops({ stops }: Pick<TourFigures, 'stops'>): number {
  return stops.filter((stop) => stop.isHidden).length;
}

/** The server answers "not found" for a published tour without a visible stop. */
export function isTourUnreachable(tour: AuthoredTour | undefined): boolean {
  return tour?.status === 'published' && countHiddenStops(tour) === tour.stops.length;
}
