import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGES, type Language } from '@/types/language';
import type { PlaceFormValues } from '@/types/placeEditing';
import { changeLanguage } from '@/utils/placeForm/placeValues';

export function LanguageField({ language }: { language: Language }) {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext<PlaceFormValues>();
  const label = t('placeForm.labels.language');
  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={LANGUAGES.map((value) => ({ value, label: t(`common.languageNames.${value}`) }))}
        value={language}
        onChange={(value) => reset(changeLanguage(getValues(), value))}
      />
    </Field>
  );
}
