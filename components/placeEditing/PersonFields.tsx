import { useTranslation } from 'react-i18next';

import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import type { City } from '@/types/api';
import type { Language } from '@/types/language';
import type { PlaceFormValues } from '@/types/placeEditing';
import { isDeathBeforeBirth, parseLifeDate } from '@/utils/placeEditing/lifeDates';

// The numeric keypads have no full stop in German.
const DATE_INPUT_PROPS = { keyboardType: 'numbers-and-punctuation', autoCorrect: false } as const;

interface PersonFieldsProps {
  limits: City['limits'];
  /** Shows the fate in this language only. */
  language?: Language;
}

export function PersonFields({ limits, language }: PersonFieldsProps) {
  const { t } = useTranslation();
  const { validateLength } = useFieldRules();
  const validateDate = (text: string) =>
    text.trim() === '' || parseLifeDate(text) !== null || t('placeEditing.invalidDate');
  return (
    <Section title={t('placeEditing.sections.person')}>
      <FormTextField<PlaceFormValues>
        name="birthName"
        label={t('placeEditing.labels.birthName')}
        autoCorrect={false}
        characterLimit={limits.titleMaxLength}
        rules={{ validate: (text) => validateLength(text, limits.titleMaxLength) }}
      />
      <FormTextField<PlaceFormValues>
        {...DATE_INPUT_PROPS}
        name="birthDate"
        label={t('placeEditing.labels.birthDate')}
        hint={t('placeEditing.birthDateHint')}
        rules={{ deps: 'deathDate', validate: validateDate }}
      />
      <FormTextField<PlaceFormValues>
        {...DATE_INPUT_PROPS}
        name="deathDate"
        label={t('placeEditing.labels.deathDate')}
        hint={t('placeEditing.deathDateHint')}
        rules={{
          validate: (text, { birthDate }) =>
            isDeathBeforeBirth(birthDate, text)
              ? t('placeEditing.deathBeforeBirth')
              : validateDate(text),
        }}
      />
      <TranslatedTextField
        multiline
        name="fate"
        label={t('placeEditing.labels.fate')}
        hint={t('placeEditing.fateHint')}
        language={language}
        maxLength={limits.fateMaxLength}
      />
    </Section>
  );
}
