import type { RouteStep } from '@/types/api';

import type { MeasuredRoute } from './measuredRoute';

/** A maneuver stays on screen this far past its point, because a fix can run ahead of the user. */
const PASSED_MARGIN_M = 5;
/** The departure stays on screen for this distance, unless a maneuver is about to be announced. */
const DEPARTURE_DISTANCE_M = 20;
/** About 25 seconds of walking. */
export const ANNOUNCEMENT_DISTANCE_M = 30;

export interface Guidance {
  stepIndex: number;
  step: RouteStep | undefined;
  followingStep: RouteStep | undefined;
  /** To the next maneuver. During the departure, that is `followingStep`. */
  maneuverDistanceM: number;
  remainingDistanceM: number;
  remainingDurationMin: number;
}

export function calculateGuidance(route: MeasuredRoute, progressM: number): Guidance {
  const { steps, offsetsM, lengthM } = route;
  const stepOffsetsM = steps.map((step) => offsetsM[step.polylineIndex] ?? lengthM);
  const upcomingIndex = stepOffsetsM.findIndex(
    (offsetM, index) => index > 0 && offsetM + PASSED_MARGIN_M > progressM,
  );
  const maneuverDistanceM = Math.max(0, (stepOffsetsM[upcomingIndex] ?? lengthM) - progressM);
  const isDeparting =
    upcomingIndex === 1 &&
    progressM < DEPARTURE_DISTANCE_M &&
    maneuverDistanceM > ANNOUNCEMENT_DISTANCE_M;
  const stepIndex = isDeparting ? 0 : Math.max(0, upcomingIndex);
  const remainingDistanceM = Math.max(0, lengthM - progressM);

  return {
    stepIndex,
    step: steps[stepIndex],
    followingStep: steps[stepIndex + 1],
    maneuverDistanceM,
    remainingDistanceM,
    remainingDurationMin: lengthM > 0 ? (route.durationMin * remainingDistanceM) / lengthM : 0,
  };
}
