import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MediaListField } from '@/components/forms/MediaListField';
import { PeriodFields } from '@/components/forms/PeriodFields';
import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { useFieldRules } from '@/components/forms/useFieldRules';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { City } from '@/types/api';
import type { PlaceFormMode, PlaceFormValues, TopicOption } from '@/types/placeEditing';

import { CategoryFields } from './CategoryFields';
import { PositionField } from './PositionField';
import { ProposalLanguageField } from './ProposalLanguageField';
import { SourceFields } from './SourceFields';

interface PlaceFieldsProps {
  mode: PlaceFormMode;
  city: City;
  topics: TopicOption[];
  isGeocoded: boolean;
  directoryPath: string;
}

export const PlaceFields = memo(function PlaceFields({
  mode,
  city: { bounds, limits },
  topics,
  isGeocoded,
  directoryPath,
}: PlaceFieldsProps) {
  const { t } = useTranslation();
  const { validateLength } = useFieldRules();
  const isEditor = mode === 'editor';
  const proposalLanguage = useWatch<PlaceFormValues, 'language'>({ name: 'language' });
  const language = isEditor ? undefined : proposalLanguage;
  const maxMediaCount = isEditor ? limits.placeMaxMedia : limits.proposalMaxImages;

  return (
    <>
      <Section title={t('placeForm.sections.basics')}>
        {language && <ProposalLanguageField language={language} />}
        <TranslatedTextField
          name="title"
          label={t('placeForm.labels.title')}
          hint={isEditor ? t('placeForm.translationHint') : undefined}
          language={language}
          minLength={limits.titleMinLength}
          maxLength={limits.titleMaxLength}
          requiredMessage={t('placeForm.titleRequired')}
        />
        <CategoryFields topics={topics} />
        <PeriodFields limits={limits} isRequired />
      </Section>
      <Section title={t('placeForm.labels.position')}>
        {isGeocoded && <Notice message={t('placeForm.position.geocoded')} />}
        <PositionField bounds={bounds} />
        <FormTextField<PlaceFormValues>
          name="address"
          label={t('placeForm.addressLabel')}
          characterLimit={limits.addressMaxLength}
          rules={{ validate: (text) => validateLength(text, limits.addressMaxLength) }}
        />
      </Section>
      <Section title={t('placeForm.sections.story')}>
        {isEditor && (
          <TranslatedTextField
            multiline
            name="summary"
            label={t('placeForm.labels.summary')}
            hint={t('placeForm.summaryHint')}
            maxLength={limits.summaryMaxLength}
          />
        )}
        <TranslatedTextField
          multiline
          name="body"
          label={t('placeForm.labels.body')}
          hint={t(`placeForm.bodyHint.${mode}`)}
          language={language}
          maxLength={limits.bodyMaxLength}
          style={styles.body}
        />
      </Section>
      <Section title={t(`placeForm.sections.media.${mode}`)}>
        <MediaListField
          name="media"
          limits={limits}
          maxCount={maxMediaCount}
          kinds={isEditor ? ['image', 'video', 'audio'] : ['image']}
          hint={t(`placeForm.mediaHint.${mode}`, { max: maxMediaCount })}
          language={language}
          directoryPath={directoryPath}
        />
      </Section>
      {isEditor && <SourceFields limits={limits} />}
    </>
  );
});

const styles = StyleSheet.create({ body: { minHeight: 180 } });
