import type { NarrationItem } from '@/store/narrationStore';
import type { Tour, TourStop } from '@/types/api';
import { listSameAddressPassages } from '@/utils/placeSpeech';
import { splitPassages } from '@/utils/splitSentences';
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
  const speechOptions = { language, isEasyLanguage, t: i18n.getFixedT(language) };
  const namePassages = listSameAddressPassages(stop.place, speechOptions);
  return {
    id: stop.id,
    title: stop.place.title,
    albumTitle: tour.title,
    passages: [...listStopPassages(stop, speechOptions), ...namePassages],
    audioUri: recording && resolveUrl(recording.url),
    closingSentenceCount: splitPassages(namePassages).length,
    artworkUri: thumbnailUrl ? resolveUrl(thumbnailUrl) : null,
  };
}
