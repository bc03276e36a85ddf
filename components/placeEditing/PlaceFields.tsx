import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EasyLanguageField } from '@/components/forms/EasyLanguageField';
import { MediaListField } from '@/components/forms/MediaListField';
import { PeriodFields } from '@/components/forms/PeriodFields';
import { TranslatedTextField } from '@/components/forms/TranslatedTextField';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useFieldRules } from '@/hooks/forms/useFieldRules';
import type { City } from '@/types/api';
import type { Language } from '@/types/language';
import type { PlaceFormMode, PlaceFormValues, TopicOption } from '@/types/placeEditing';

import { CategoryFields } from './CategoryFields';
import { ImagePairFields } from './ImagePairFields';
import { GeocodedNotice } from './GeocodedNotice';
import { KindField } from './KindField';
import { PersonFields } from './PersonFields';
import { PositionField } from './PositionField';
import { ProposalLanguageField } from './ProposalLanguageField';
import { SourceFields } from './SourceFields';

interface PlaceFieldsProps {
  mode: PlaceFormMode;
  city: City;
  topics: TopicOption[];
  /** Set while the position that an import derived from the address is unconfirmed. */
  geocodedPlaceId: string | null;
  /** Set for a translated proposal. A draft in the other language must be switched back to it. */
  fixedLanguage: Language | null;
  directoryPath: string;
}

export const PlaceFields = memo(function PlaceFields({
  mode,
  city: { bounds, limits },
  topics,
  geocodedPlaceId,
  fixedLanguage,
  directoryPath,
}: PlaceFieldsProps) {
  const { t } = useTranslation();
  const { validateLength } = useFieldRules();
  const isEditor = mode === 'editor';
  const proposalLanguage = useWatch<PlaceFormValues, 'language'>({ name: 'language' });
  const isPerson = useWatch<PlaceFormValues, 'kind'>({ name: 'kind' }) === 'person';
  const language = isEditor ? undefined : proposalLanguage;
  const maxMediaCount = isEditor ? limits.placeMaxMedia : limits.proposalMaxImages;

  return (
    <>
      <Section title={t('placeEditing.sections.basics')}>
        {fixedLanguage && <Notice message={t('placeEditing.languageFixed')} />}
        {language && language !== fixedLanguage && <ProposalLanguageField language={language} />}
        <KindField />
        <TranslatedTextField
          name="title"
          label={t('placeEditing.labels.title')}
          hint={isEditor ? t('placeEditing.translationHint') : undefined}
          language={language}
          minLength={limits.titleMinLength}
          maxLength={limits.titleMaxLength}
          requiredMessage={t('placeEditing.titleRequired')}
        />
        <CategoryFields topics={topics} />
        <PeriodFields limits={limits} isRequired />
      </Section>
      {isPerson && <PersonFields limits={limits} language={language} />}
      <Section title={t('placeEditing.labels.position')}>
        {geocodedPlaceId !== null && <GeocodedNotice placeId={geocodedPlaceId} />}
        <PositionField bounds={bounds} />
        <FormTextField<PlaceFormValues>
          name="address"
          label={t('placeEditing.addressLabel')}
          characterLimit={limits.addressMaxLength}
          rules={{ validate: (text) => validateLength(text, limits.addressMaxLength) }}
        />
      </Section>
      <Section title={t('placeEditing.sections.story')}>
        {isEditor && (
          <TranslatedTextField
            multiline
            name="summary"
            label={t('placeEditing.labels.summary')}
            hint={t('placeEditing.summaryHint')}
            maxLength={limits.summaryMaxLength}
          />
        )}
        <TranslatedTextField
          multiline
          name="body"
          label={t('placeEditing.labels.body')}
          hint={t(`placeEditing.bodyHint.${mode}`)}
          language={language}
          maxLength={limits.bodyMaxLength}
          style={styles.body}
        />
        {isEditor && (
          <EasyLanguageField
            name="easyLanguageBody"
            label={t('placeEditing.labels.easyLanguageBody')}
            maxLength={limits.bodyMaxLength}
          />
        )}
        <FormTextField<PlaceFormValues>
          multiline
          name="inscription"
          label={t('placeEditing.labels.inscription')}
          hint={t('placeEditing.inscriptionHint')}
          autoCorrect={false}
          characterLimit={limits.inscriptionMaxLength}
          rules={{ validate: (text) => validateLength(text, limits.inscriptionMaxLength) }}
        />
      </Section>
      <Section title={t(`placeEditing.sections.media.${mode}`)}>
        <MediaListField
          name="media"
          limits={limits}
          maxCount={maxMediaCount}
          kinds={isEditor ? ['image', 'video', 'audio'] : ['image']}
          hint={t(`placeEditing.mediaHint.${mode}`, { max: maxMediaCount })}
          language={language}
          directoryPath={directoryPath}
        />
      </Section>
      {isEditor && <ImagePairFields />}
      {isEditor && <SourceFields limits={limits} />}
    </>
  );
});

const styles = StyleSheet.create({ body: { minHeight: 180 } });
