import type { NarrationItem } from '@/store/narrationStore';
import type { Tour, TourStop } from '@/types/api';
import { findStopImage, findStopRecording, listStopPassages } from '@/utils/tourRun/stopContent';

import type { CoreServices } from '../createCoreServices';

export function createStopNarration(
  tour: Tour,
  stop: TourStop,
  { i18n, preferencesStore, resolveUrl }: CoreServices,
): NarrationItem {
  const { language } = tour;
  const isEasyLanguage = preferencesStore.getState().isEasyLanguagePreferred;
  const recording = findStopRecording(stop, isEasyLanguage);
  const thumbnailUrl = findStopImage(stop)?.thumbnailUrl;
  return {
    id: stop.id,
    title: stop.place.title,
    albumTitle: tour.title,
    passages: listStopPassages(stop, { language, isEasyLanguage, t: i18n.getFixedT(language) }),
    audioUri: recording && resolveUrl(recording.url),
    artworkUri: thumbnailUrl ? resolveUrl(thumbnailUrl) : null,
  };
}
