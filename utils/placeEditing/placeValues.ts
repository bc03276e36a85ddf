import type { TranslatedText } from '@/types/forms';
import type { Language } from '@/types/language';
import type { PlaceFormValues } from '@/types/placeEditing';
import type { MergeInput } from '@/types/saving';

import { mergeValues } from '../saving/mergeValues';

const swapLanguages = ({ de, en }: TranslatedText): TranslatedText => ({ de: en, en: de });

/** Declares a proposal's texts to be in `language`. */
export function changeLanguage(values: PlaceFormValues, language: Language): PlaceFormValues {
  if (values.language === language) return values;
  return {
    ...values,
    language,
    title: swapLanguages(values.title),
    body: swapLanguages(values.body),
    fate: swapLanguages(values.fate),
    media: values.media.map((item) => ({
      ...item,
      caption: swapLanguages(item.caption),
      altText: swapLanguages(item.altText),
    })),
  };
}

export function mergePlaceValues({
  base,
  local,
  remote,
  remoteChoices,
}: MergeInput<PlaceFormValues>) {
  return mergeValues(
    {
      base: changeLanguage(base, local.language),
      local,
      remote: changeLanguage(remote, local.language),
      remoteChoices,
    },
    [
      ['topicId', 'category'],
      ['periodStart', 'periodEnd'],
      ['position'],
      ['thenMediaKey', 'nowMediaKey'],
    ],
  );
}
