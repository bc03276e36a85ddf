import type { Coordinate, LocationFix } from '@/types/geo';
import { calculateDistanceM, offsetCoordinate } from '@/utils/geometry';

const WALKING_SPEED_MPS = 1.25;
const FIX_INTERVAL_MS = 1000;
/** A walker who reaches the end stays there for this many fixes. */
const FINAL_FIX_COUNT = 10;

export type Random = () => number;

/** A Park–Miller generator: the same seed gives the same walks. Values lie in (0, 1). */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** Adds an independent Gaussian error whose root mean square length is `noiseM`. */
function addNoise(position: Coordinate, noiseM: number, random: Random): Coordinate {
  const errorM = noiseM * Math.sqrt(-Math.log(random()));
  const angle = 2 * Math.PI * random();
  return offsetCoordinate(position, errorM * Math.cos(angle), errorM * Math.sin(angle));
}

function samplePositions(polyline: Coordinate[]): Coordinate[] {
  const stepM = (WALKING_SPEED_MPS * FIX_INTERVAL_MS) / 1000;
  const positions: Coordinate[] = [];
  let offsetM = 0;
  polyline.forEach((start, index) => {
    const end = polyline[index + 1];
    if (!end) return void positions.push(...Array<Coordinate>(FINAL_FIX_COUNT).fill(start));
    const lengthM = calculateDistanceM(start, end);
    for (; offsetM < lengthM; offsetM += stepM) {
      const fraction = offsetM / lengthM;
      positions.push({
        lat: start.lat + fraction * (end.lat - start.lat),
        lon: start.lon + fraction * (end.lon - start.lon),
      });
    }
    offsetM -= lengthM;
  });
  return positions;
}

/** One fix a second from a walker who follows `polyline` exactly. */
export function generateFixes(
  polyline: Coordinate[],
  noiseM: number,
  random: Random,
): LocationFix[] {
  return samplePositions(polyline).map((position, index) => ({
    ...addNoise(position, noiseM, random),
    accuracyM: noiseM,
    timestampMs: index * FIX_INTERVAL_MS,
  }));
}
