import polylineCodec from '@mapbox/polyline';

import type { Coordinate } from '../http/schemas.js';
import { METERS_PER_MINUTE } from '../limits.js';
import type { Maneuver, Route, RouteStep } from './schemas.js';

const SHAPE_PRECISION = 6;
const ESCALATOR_MANEUVER_TYPE = 41;

interface ValhallaManeuver {
  type: number;
  instruction: string;
  verbal_pre_transition_instruction?: string;
  street_names?: string[];
  /** In kilometres. */
  length: number;
  begin_shape_index: number;
}

export interface ValhallaLeg {
  shape: string;
  summary: { length: number };
  maneuvers: ValhallaManeuver[];
}

/** Valhalla's maneuver type numbers. Every other type is `straight`. */
const MANEUVER_TYPES: [Maneuver, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight-right', [9, 18, 20, 23, 37]],
  ['right', [10]],
  ['sharp-right', [11]],
  ['u-turn', [12, 13]],
  ['sharp-left', [14]],
  ['left', [15]],
  ['slight-left', [16, 19, 21, 24, 38]],
  ['stairs', [40, ESCALATOR_MANEUVER_TYPE]],
];

/** Joins the legs into one polyline, in which consecutive legs share their boundary point. */
export function joinValhallaLegs(valhallaLegs: ValhallaLeg[]): Route {
  const route: Omit<Route, 'durationMin'> = { polyline: [], distanceM: 0, steps: [], legs: [] };
  for (const leg of valhallaLegs) {
    route.polyline.pop();
    const polylineIndex = route.polyline.length;
    const distanceM = Math.round(leg.summary.length * 1000);
    for (const [lat, lon] of polylineCodec.decode(leg.shape, SHAPE_PRECISION)) {
      route.polyline.push({ lat, lon });
    }
    route.distanceM += distanceM;
    route.legs.push({ distanceM, polylineIndex, isStraightLine: false });
    route.steps.push(...leg.maneuvers.map((maneuver) => toRouteStep(maneuver, polylineIndex)));
  }
  return { ...route, durationMin: Math.ceil(route.distanceM / METERS_PER_MINUTE) };
}

/** Returns a point on the first segment of each maneuver that may be on an escalator. */
export function listPossibleEscalators(valhallaLegs: ValhallaLeg[]): Coordinate[] {
  return valhallaLegs.flatMap(({ shape, maneuvers }) => {
    const points = polylineCodec.decode(shape, SHAPE_PRECISION);
    // A departure has a type of its own, whatever it starts on.
    return maneuvers
      .filter(({ type }, index) => index === 0 || type === ESCALATOR_MANEUVER_TYPE)
      .flatMap(({ begin_shape_index: index }) => {
        const [start, end] = points.slice(index, index + 2);
        return start && end ? { lat: (start[0] + end[0]) / 2, lon: (start[1] + end[1]) / 2 } : [];
      });
  });
}

function toRouteStep(maneuver: ValhallaManeuver, legPolylineIndex: number): RouteStep {
  return {
    instruction: maneuver.instruction,
    spokenInstruction: maneuver.verbal_pre_transition_instruction ?? maneuver.instruction,
    maneuver: MANEUVER_TYPES.find(([, types]) => types.includes(maneuver.type))?.[0] ?? 'straight',
    streetName: maneuver.street_names?.[0] ?? null,
    distanceM: Math.round(maneuver.length * 1000),
    polylineIndex: legPolylineIndex + maneuver.begin_shape_index,
  };
}
