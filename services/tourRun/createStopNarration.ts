import type { NarrationItem } from '@/store/narrationStore';
import type { Tour, TourStop } from '@/types/api';
import { findStopImage, listStopPassages } from '@/utils/tourRun/stopContent';

import type { CoreServices } from '../createCoreServices';

export function createStopNarration(
  tour: Tour,
  stop: TourStop,
  { i18n, resolveUrl }: CoreServices,
): NarrationItem {
  const { language } = tour;
  const thumbnailUrl = findStopImage(stop)?.thumbnailUrl;
  return {
    id: stop.id,
    title: stop.place.title,
    albumTitle: tour.title,
    passages: listStopPassages(stop, { language, t: i18n.getFixedT(language) }),
    audioUri: stop.audio && resolveUrl(stop.audio.url),
    artworkUri: thumbnailUrl ? resolveUrl(thumbnailUrl) : null,
  };
}
