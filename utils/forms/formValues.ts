import type { Media } from '@/types/api';
import type { MediaItem, TranslatedText } from '@/types/forms';
import type { Language } from '@/types/language';

type Translations = Record<Language, string | null>;

export const toTranslatedText = (translations?: Partial<Translations>): TranslatedText => ({
  de: translations?.de ?? '',
  en: translations?.en ?? '',
});

export const toTranslations = ({ de, en }: TranslatedText): Translations => ({
  de: de.trim() || null,
  en: en.trim() || null,
});

export const toYearText = (year: number | null) => (year === null ? '' : String(year));

export const parseOptionalYear = (text: string) => (text.trim() === '' ? null : Number(text));

export function toMediaItem(
  media: Omit<Media, 'caption' | 'altText'> & {
    caption: Partial<Translations>;
    altText: Partial<Translations>;
    creditEn: string | null;
  },
): MediaItem {
  return {
    key: media.id,
    kind: media.kind,
    thumbnailUrl: media.thumbnailUrl,
    file: null,
    storedPath: null,
    caption: toTranslatedText(media.caption),
    altText: toTranslatedText(media.altText),
    credit: media.credit ?? '',
    creditEn: media.creditEn ?? '',
    year: toYearText(media.year),
  };
}

export function toMediaDescription({ caption, altText, credit, creditEn, year }: MediaItem) {
  return {
    caption: toTranslations(caption),
    credit,
    year: parseOptionalYear(year),
    altText: toTranslations(altText),
    creditEn,
  };
}
