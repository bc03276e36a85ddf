import type { Tour, TourStop } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';
import { ANNOUNCEMENT_DISTANCE_M, calculateGuidance } from '@/utils/navigation/guidance';
import {
  calculateDeviationM,
  matchProgressM,
  measureRoute,
  type MeasuredRoute,
} from '@/utils/navigation/measuredRoute';

import { LEG_TOLERANCE_M } from './arrivalPolicy';

/** Falling back this far along a leg is walking against it, and not GPS noise. */
const MAX_REVERSAL_M = 50;

export interface LegGuidance {
  targetStopId: string;
  /** The stored leg to the target. Null without steps, and when the visitor comes from beyond it. */
  leg: MeasuredRoute | null;
  progressM: number;
  maxProgressM: number;
  /** -1 until the first direction on the leg has been spoken. */
  spokenStepIndex: number;
  hasSpokenOffLeg: boolean;
}

/** The stop with its distance, a turn, or both. */
export interface Direction {
  target: { stop: TourStop; distanceM: number } | null;
  instruction: string | null;
}

function measureLeg(tour: Tour, stop: TourStop): MeasuredRoute | null {
  const originStop = tour.stops[tour.stops.indexOf(stop) - 1];
  const startIndex = originStop?.polylineIndex ?? 0;
  const origin = originStop?.place ?? tour.polyline[0];
  if (!origin || !stop.legSteps?.length) return null;
  const polyline = tour.polyline.slice(startIndex, stop.polylineIndex + 1);
  const steps = stop.legSteps.map((step) => ({
    ...step,
    polylineIndex: step.polylineIndex - startIndex,
  }));
  const route = { polyline, steps, legs: [], distanceM: stop.legDistanceM, durationMin: 0 };
  return measureRoute(route, origin);
}

export function createLegGuidance(
  tour: Tour,
  targetStop: TourStop,
  latestStop: TourStop | undefined,
): LegGuidance {
  const isForward = latestStop
    ? tour.stops.indexOf(latestStop) < tour.stops.indexOf(targetStop)
    : targetStop === tour.stops[0];
  return {
    targetStopId: targetStop.id,
    leg: isForward ? measureLeg(tour, targetStop) : null,
    progressM: 0,
    maxProgressM: 0,
    spokenStepIndex: -1,
    hasSpokenOffLeg: false,
  };
}

interface GuidanceUpdate {
  guidance: LegGuidance;
  direction?: Direction;
}

function guideOffLeg(guidance: LegGuidance, stop: TourStop, position: Coordinate): GuidanceUpdate {
  if (guidance.hasSpokenOffLeg) return { guidance };
  const target = { stop, distanceM: calculateDistanceM(position, stop.place) };
  return {
    guidance: { ...guidance, hasSpokenOffLeg: true },
    direction: { target, instruction: null },
  };
}

function guideOnLeg(guidance: LegGuidance, stop: TourStop, leg: MeasuredRoute): GuidanceUpdate {
  const { step, stepIndex, maneuverDistanceM, remainingDistanceM } = calculateGuidance(
    leg,
    guidance.progressM,
  );
  const isTurnDue = maneuverDistanceM <= ANNOUNCEMENT_DISTANCE_M && step?.maneuver !== 'arrive';
  const dueStep = stepIndex === 0 || isTurnDue ? step : undefined;
  const spokenStepIndex = dueStep ? stepIndex : 0;
  if (spokenStepIndex <= guidance.spokenStepIndex) return { guidance };
  const isFirst = guidance.spokenStepIndex === -1;
  return {
    guidance: { ...guidance, spokenStepIndex },
    direction: {
      target: isFirst ? { stop, distanceM: remainingDistanceM } : null,
      instruction: dueStep?.spokenInstruction ?? null,
    },
  };
}

/** While `canSpeak` is false it only follows the visitor, so a turn that is still ahead stays due. */
export function advanceGuidance(
  guidance: LegGuidance,
  targetStop: TourStop,
  position: Coordinate,
  canSpeak: boolean,
): GuidanceUpdate {
  const { leg } = guidance;
  if (!leg || calculateDeviationM(leg, position) > LEG_TOLERANCE_M) {
    return canSpeak ? guideOffLeg(guidance, targetStop, position) : { guidance };
  }
  const progressM = matchProgressM(leg, position, guidance.progressM);
  const maxProgressM = Math.max(guidance.maxProgressM, progressM);
  const advanced = { ...guidance, progressM, maxProgressM };
  if (!canSpeak) return { guidance: advanced };
  return maxProgressM - progressM > MAX_REVERSAL_M
    ? guideOffLeg(advanced, targetStop, position)
    : guideOnLeg(advanced, targetStop, leg);
}
