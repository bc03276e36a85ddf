import type { Media, TourStop } from '@/types/api';
import { getPlaceText } from '@/utils/getPlaceText';

export function findStopImage(stop: TourStop): Media | undefined {
  return stop.place.media.find((media) => media.kind === 'image');
}

/** The words of the stop's recording, or the text that is read aloud when it has none. */
export function getStopText(stop: TourStop): string {
  return stop.transcript || getPlaceText(stop.place) || stop.place.title;
}
