import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { LANGUAGES, type Language } from '@/types/language';

interface LanguageFieldProps {
  label: string;
  value: Language;
  onChange(language: Language): void;
}

export function LanguageField(props: LanguageFieldProps) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((value) => ({ value, label: t(`common.languageNames.${value}`) }));
  return (
    <Field label={props.label}>
      <SegmentedControl {...props} options={options} />
    </Field>
  );
}
