import type { placeRow as english } from '../en/placeRow';

export const placeRow: typeof english = {
  personCount_one: '{{count}}\u00a0Person',
  personCount_other: '{{count}}\u00a0Personen',
  readingTime: '{{duration}} Lesezeit',
  pictureCount_one: '{{count}} Bild',
  pictureCount_other: '{{count}} Bilder',
  audio: 'Audio',
  video: 'Video',
};
