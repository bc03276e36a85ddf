import type { NarrationItem } from '@/store/narrationStore';
import type { Tour, TourStop } from '@/types/api';
import { findStopImage, getStopText } from '@/utils/tourRun/stopContent';

export function createStopNarration(
  tour: Tour,
  stop: TourStop,
  resolveUrl: (url: string) => string,
): NarrationItem {
  const thumbnailUrl = findStopImage(stop)?.thumbnailUrl;
  return {
    id: stop.id,
    title: stop.place.title,
    albumTitle: tour.title,
    language: stop.transcript ? tour.language : stop.place.contentLanguage,
    text: getStopText(stop),
    audioUri: stop.audio && resolveUrl(stop.audio.url),
    artworkUri: thumbnailUrl ? resolveUrl(thumbnailUrl) : null,
  };
}
