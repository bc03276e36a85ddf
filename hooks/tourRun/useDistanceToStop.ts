import { useCanDetectArrival } from '@/hooks/location/useCanDetectArrival';
import { useLocationFix } from '@/hooks/location/useLocationFix';
import type { TourStop } from '@/types/api';
import { calculateDistanceM } from '@/utils/geometry';
import { isAtStop } from '@/utils/tourRun/arrivalPolicy';

const MIN_MOVEMENT_M = 3;

/** `distanceM` is null while there is no fix, or only an approximate one. */
export function useDistanceToStop(stop: TourStop): { distanceM: number | null; isHere: boolean } {
  const fix = useLocationFix(MIN_MOVEMENT_M);
  const canDetectArrival = useCanDetectArrival();
  if (!fix || !canDetectArrival) return { distanceM: null, isHere: false };
  return { distanceM: calculateDistanceM(fix, stop.place), isHere: isAtStop(fix, stop) };
}
