import type { Media, TourStop } from '@/types/api';
import type { SpokenPassage } from '@/types/speech';
import {
  listPlacePassages,
  listSameAddressPassages,
  type SpeechOptions,
} from '@/utils/placeSpeech';

export function findStopImage(stop: TourStop): Media | undefined {
  return stop.place.media.find((media) => media.kind === 'image');
}

/** A recording is in standard language, so a text in easy language replaces it. */
export function findStopRecording(stop: TourStop, isEasyLanguage: boolean): Media | null {
  return isEasyLanguage && stop.place.easyLanguageBody ? null : stop.audio;
}

/** What is read aloud at a stop without a recording. It names everyone at the address. */
export function listStopPassages(
  { place, transcript }: TourStop,
  options: SpeechOptions,
): SpokenPassage[] {
  const { language, isEasyLanguage } = options;
  const hasEasyText = isEasyLanguage && place.easyLanguageBody !== null;
  const passages =
    transcript && !hasEasyText
      ? [{ text: transcript, language }]
      : listPlacePassages(place, options);
  if (passages.length === 0) return [{ text: place.title, language: place.contentLanguage }];
  return [...passages, ...listSameAddressPassages(place, options)];
}
