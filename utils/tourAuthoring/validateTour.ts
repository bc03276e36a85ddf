import type { City } from '@/types/api';
import type { DraftStop, TourContent } from '@/types/tourAuthoring';

type Limits = City['limits'];

export function isTitleValid(title: string, limits: Limits): boolean {
  const trimmedTitle = title.trim();
  // As on the server, an emoji counts once towards the minimum.
  const characterCount = [...trimmedTitle].length;
  return characterCount >= limits.titleMinLength && trimmedTitle.length <= limits.titleMaxLength;
}

export const isTooLong = (text: string, maxLength: number) => text.trim().length > maxLength;

export function isStopValid(stop: DraftStop, limits: Limits): boolean {
  return (
    !isTooLong(stop.note, limits.noteMaxLength) &&
    !isTooLong(stop.question, limits.noteMaxLength) &&
    !isTooLong(stop.transcript, limits.bodyMaxLength)
  );
}

export function isContentValid(content: TourContent, limits: Limits): boolean {
  return (
    isTitleValid(content.title, limits) &&
    !isTooLong(content.description, limits.bodyMaxLength) &&
    content.stops.every((stop) => isStopValid(stop, limits))
  );
}

export type TourAction = 'save-draft' | 'save-published' | 'publish';

/** The first reason for which the server would refuse `action`. */
export function findTourProblem(
  action: TourAction,
  content: TourContent,
  hiddenStopCount: number,
  limits: Limits,
): 'tooFewStops' | 'hiddenStops' | 'invalidFields' | null {
  const visibleStopCount = content.stops.length - hiddenStopCount;
  if (action !== 'save-draft' && visibleStopCount < limits.tourMinStops) return 'tooFewStops';
  if (action === 'publish' && hiddenStopCount > 0) return 'hiddenStops';
  return isContentValid(content, limits) ? null : 'invalidFields';
}

/** The limit that a curated tour of `durationMin` misses, or null when it is in range. */
export function findMissedDurationLimit(durationMin: number, limits: Limits): number | null {
  if (durationMin < limits.curatedTourMinDurationMin) return limits.curatedTourMinDurationMin;
  return durationMin > limits.curatedTourMaxDurationMin ? limits.curatedTourMaxDurationMin : null;
}
