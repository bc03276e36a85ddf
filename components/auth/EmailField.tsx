import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { isEmailAddress } from '@/utils/email';

export interface EmailForm {
  email: string;
}

interface EmailFieldProps extends Pick<
  TextFieldProps,
  'autoComplete' | 'autoFocus' | 'hint' | 'onSubmitEditing'
> {
  control: Control<EmailForm>;
}

export function EmailField(props: EmailFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('auth.email.label')}
      rules={{ validate: (email) => isEmailAddress(email) || t('auth.email.invalid') }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...props}
    />
  );
}
