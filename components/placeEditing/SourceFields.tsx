import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import type { City } from '@/types/api';
import type { PlaceFormValues } from '@/types/placeEditing';

const OPTIONAL_WEB_URL_PATTERN = /^\s*(https?:\/\/[^\s/]\S*)?\s*$/i;

export function SourceFields({ limits }: { limits: City['limits'] }) {
  const { t } = useTranslation();
  const { validateLength } = useFieldRules();
  return (
    <Section title={t('placeEditing.sections.source')}>
      {(['credit', 'creditEn'] as const).map((name) => (
        <FormTextField<PlaceFormValues>
          key={name}
          name={name}
          label={t(`placeEditing.labels.${name}`)}
          characterLimit={limits.creditMaxLength}
          rules={{ validate: (text) => validateLength(text, limits.creditMaxLength) }}
        />
      ))}
      <FormTextField<PlaceFormValues>
        name="sourceUrl"
        label={t('placeEditing.labels.sourceUrl')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        rules={{
          pattern: { value: OPTIONAL_WEB_URL_PATTERN, message: t('placeEditing.invalidUrl') },
          validate: (text) => validateLength(text, limits.sourceUrlMaxLength),
        }}
      />
    </Section>
  );
}
