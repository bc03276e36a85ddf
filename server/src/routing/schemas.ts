import { z } from 'zod';

import { coordinateSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';

const maneuverSchema = z
  .enum([
    'depart',
    'straight',
    'slight-left',
    'left',
    'sharp-left',
    'slight-right',
    'right',
    'sharp-right',
    'u-turn',
    'stairs',
    'arrive',
  ])
  .meta({ id: 'Maneuver' });

export const routeStepSchema = z
  .object({
    instruction: z.string(),
    spokenInstruction: z.string(),
    maneuver: maneuverSchema,
    streetName: z.string().nullable(),
    distanceM: z.int().describe('The distance from this maneuver to the next.'),
    polylineIndex: z.int().describe('The polyline point at which the maneuver takes place.'),
  })
  .meta({ id: 'RouteStep' });

export const routeLegSchema = z
  .object({
    distanceM: z.int(),
    polylineIndex: z.int().describe('The polyline point at which the leg starts.'),
    isStraightLine: z.boolean().describe('True for a leg without a walking route.'),
  })
  .meta({ id: 'RouteLeg' });

export const routeSchema = z
  .object({
    polyline: z.array(coordinateSchema),
    distanceM: z.int(),
    durationMin: z.int().describe('Walking time, rounded up.'),
    steps: z.array(routeStepSchema),
    legs: z.array(routeLegSchema),
  })
  .meta({ id: 'Route' });

export const routeRequestSchema = z
  .object({
    points: z.array(coordinateSchema).min(2).max(LIMITS.tourMaxStops),
    avoidStairs: z.boolean().optional(),
  })
  .meta({ id: 'RouteRequest' });

export type Maneuver = z.infer<typeof maneuverSchema>;
export type RouteStep = z.infer<typeof routeStepSchema>;
export type RouteLeg = z.infer<typeof routeLegSchema>;
export type Route = z.infer<typeof routeSchema>;
