import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import { LANGUAGES, type Language } from '@/types/language';

interface TranslatedTextFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'multiline' | 'style'
> {
  /** The path of a `TranslatedText` in the enclosing FormProvider. */
  name: string;
  maxLength: number;
  minLength?: number;
  /** With it, at least one language must be filled in. */
  requiredMessage?: string;
  /** Shows this language only. */
  language?: Language;
}

/** One input per language. */
export function TranslatedTextField({
  name,
  label,
  hint,
  maxLength,
  minLength,
  requiredMessage,
  language: onlyLanguage,
  ...inputProps
}: TranslatedTextFieldProps) {
  const { t } = useTranslation();
  const { getValues, getFieldState, trigger } = useFormContext();
  const { validateLength } = useFieldRules();
  const languages = onlyLanguage ? [onlyLanguage] : LANGUAGES;
  const firstName = `${name}.${languages[0]}`;
  const isBlank = () => languages.every((language) => !getValues(`${name}.${language}`)?.trim());

  function clearRequiredError(): void {
    if (getFieldState(firstName).invalid) void trigger(firstName);
  }

  return languages.map((language, index) => (
    <FormTextField<Record<string, string>>
      {...inputProps}
      key={language}
      name={`${name}.${language}`}
      label={onlyLanguage ? label : t(`forms.inLanguage.${language}`, { label })}
      hint={index === languages.length - 1 ? hint : undefined}
      characterLimit={maxLength}
      rules={{
        onChange: clearRequiredError,
        validate: (text) =>
          requiredMessage && index === 0 && isBlank()
            ? requiredMessage
            : validateLength(text, maxLength, minLength),
      }}
    />
  ));
}
