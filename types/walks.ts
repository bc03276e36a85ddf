import type { Schemas, Tour } from './api';
import type { Coordinate } from './geo';
import type { TourCopy } from './tours';

export type WalkFilter = Schemas['WalkFilter'];
export type WalkArea = Schemas['WalkArea'];

/** The parameters of a suggested walk, which its next suggestion repeats. */
export interface SuggestionOptions {
  durationMin: number;
  randomSeed: number;
  previousPlaceIds: string[];
}

/** What the visitor asked for. */
export interface WalkPlan extends Pick<Tour, 'title'> {
  startPosition: Coordinate | null;
  isRoundTrip: boolean;
  /** True for a link, whose sender chose the order. */
  keepsOrder: boolean;
  /** Null for a walk through places that the visitor or a link named. */
  suggestion: SuggestionOptions | null;
}

export type SuggestionPlan = WalkPlan & {
  startPosition: Coordinate;
  suggestion: SuggestionOptions;
};

/** A tour that exists only on this phone. */
export interface Walk extends TourCopy {
  plan: WalkPlan;
  mediaUrls: string[];
  /** Requested places that were omitted because they are not published. */
  unavailablePlaceCount: number;
}
