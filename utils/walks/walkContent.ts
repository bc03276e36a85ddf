import type { Schemas, Tour } from '@/types/api';
import type { SuggestionPlan, Walk, WalkPlan } from '@/types/walks';

export const WALK_DURATIONS_MIN = [20, 40, 60, 90];

export const listPlaceIds = (tour: Tour) => tour.stops.map(({ place }) => place.id);

export function isSuggestionPlan(plan: WalkPlan): plan is SuggestionPlan {
  return plan.suggestion !== null && plan.startPosition !== null;
}

/** The distance from the last stop to the start of a round trip, and 0 for any other walk. */
export function calculateReturnDistanceM({ plan, tour }: Walk): number {
  if (!plan.isRoundTrip) return 0;
  return tour.stops.reduce((restM, stop) => restM - stop.legDistanceM, tour.distanceM);
}

export function toWalk(id: string, plan: WalkPlan, response: Schemas['Walk']): Walk {
  const { returnLeg, topics, mediaUrls, mediaBytes, unavailablePlaceIds, ...content } = response;
  const receivedAtMs = Date.now();
  const tour: Tour = {
    ...content,
    id,
    title: plan.title,
    description: '',
    curated: false,
    topicId: topics.length === 1 ? (topics[0]?.id ?? null) : null,
    year: null,
    code: null,
    revision: 1,
    contentRevision: String(receivedAtMs),
    bundleBytes: mediaBytes,
    // Narration is keyed by stop ID, so two walks through one place must not share it.
    stops: content.stops.map((stop) => ({ ...stop, id: `${id}-${stop.id}` })),
  };
  return { tour, plan, mediaUrls, receivedAtMs, unavailablePlaceCount: unavailablePlaceIds.length };
}
