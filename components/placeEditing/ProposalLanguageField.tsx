import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LanguageField } from '@/components/forms/LanguageField';
import type { Language } from '@/types/language';
import type { PlaceFormValues } from '@/types/placeEditing';
import { changeLanguage } from '@/utils/placeEditing/placeValues';

export function ProposalLanguageField({ language }: { language: Language }) {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext<PlaceFormValues>();
  return (
    <LanguageField
      label={t('placeEditing.labels.language')}
      value={language}
      onChange={(value) => reset(changeLanguage(getValues(), value))}
    />
  );
}
