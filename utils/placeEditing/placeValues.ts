import type { TranslatedText } from '@/types/forms';
import { LANGUAGES, type Language } from '@/types/language';
import type { PlaceFormValues } from '@/types/placeEditing';

/** Form values are plain JSON with a fixed key order. */
export const isEqualValue = (left: unknown, right: unknown) =>
  JSON.stringify(left) === JSON.stringify(right);

const swapLanguages = ({ de, en }: TranslatedText): TranslatedText => ({ de: en, en: de });

/** Declares a proposal's texts to be in `language`. */
export function changeLanguage(values: PlaceFormValues, language: Language): PlaceFormValues {
  if (values.language === language) return values;
  return {
    ...values,
    language,
    title: swapLanguages(values.title),
    body: swapLanguages(values.body),
    media: values.media.map((item) => ({ ...item, caption: swapLanguages(item.caption) })),
  };
}

/** Applies the changes from `original` to `local` on top of `current`. */
export function mergeValues(
  original: PlaceFormValues,
  local: PlaceFormValues,
  current: PlaceFormValues,
): PlaceFormValues {
  const base = changeLanguage(original, local.language);
  const remote = changeLanguage(current, local.language);
  const selectSource = (getField: (values: PlaceFormValues) => unknown) =>
    isEqualValue(getField(local), getField(base)) ? remote : local;
  const mergeField = <Name extends keyof PlaceFormValues>(name: Name) =>
    selectSource((values) => values[name])[name];

  function mergeText(name: 'title' | 'summary' | 'body'): TranslatedText {
    const text = { ...local[name] };
    for (const language of LANGUAGES) {
      text[language] = selectSource((values) => values[name][language])[name][language];
    }
    return text;
  }

  // These pairs are only valid together.
  const { topicId, category } = selectSource((values) => [values.topicId, values.category]);
  const period = selectSource((values) => [values.periodStart, values.periodEnd]);
  const media = mergeField('media');
  const knownKeys = [...base.media, ...media].map(({ key }) => key);
  return {
    ...remote,
    title: mergeText('title'),
    summary: mergeText('summary'),
    body: mergeText('body'),
    topicId,
    category,
    periodStart: period.periodStart,
    periodEnd: period.periodEnd,
    position: mergeField('position'),
    address: mergeField('address'),
    credit: mergeField('credit'),
    sourceUrl: mergeField('sourceUrl'),
    media: [...media, ...remote.media.filter(({ key }) => !knownKeys.includes(key))],
  };
}
