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

/** What is read aloud at a stop without a recording. It names everyone at the address. */
export function listStopPassages(
  { place, transcript }: TourStop,
  options: SpeechOptions,
): SpokenPassage[] {
  const { language } = options;
  const passages = transcript
    ? [{ text: transcript, language }]
    : listPlacePassages(place, options);
  if (passages.length === 0) return [{ text: place.title, language: place.contentLanguage }];
  return [...passages, ...listSameAddressPassages(place, options)];
}
