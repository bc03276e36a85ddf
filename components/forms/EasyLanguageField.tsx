import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { useFieldRules } from '@/hooks/forms/useFieldRules';

interface EasyLanguageFieldProps {
  /** The path of a text in the enclosing FormProvider. */
  name: string;
  label: string;
  maxLength: number;
}

export function EasyLanguageField({ name, label, maxLength }: EasyLanguageFieldProps) {
  const { t } = useTranslation();
  const { validateLength } = useFieldRules();
  return (
    <FormTextField<Record<string, string>>
      multiline
      name={name}
      label={label}
      hint={t('forms.easyLanguageHint')}
      characterLimit={maxLength}
      rules={{ validate: (text) => validateLength(text, maxLength) }}
    />
  );
}
