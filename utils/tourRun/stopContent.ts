import type { Media, TourStop } from '@/types/api';

export function findStopImage(stop: TourStop): Media | undefined {
  return stop.place.media.find((media) => media.kind === 'image');
}

/** The words of the stop's recording, or the text that is read aloud when it has none. */
export function getStopText(stop: TourStop): string {
  return stop.transcript || stop.place.body || stop.place.summary || stop.place.title;
}
