import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LanguageField } from '@/components/forms/LanguageField';
import { LongTextField } from '@/components/forms/LongTextField';
import { TextField } from '@/components/ui/TextField';
import type { EditedTour } from '@/hooks/tourAuthoring/useTourEdits';
import type { TourContent } from '@/types/tourAuthoring';
import { isTitleValid } from '@/utils/tourAuthoring/validateTour';

import { TourTopicField } from './TourTopicField';

interface TourFieldsProps {
  editedTour: EditedTour;
  /** False until the first attempt to save, so that an untouched title shows no error. */
  showsAllErrors: boolean;
  onChange(fields: Partial<TourContent>): void;
}

export function TourFields({ editedTour, showsAllErrors, onChange }: TourFieldsProps) {
  const { t } = useTranslation();
  const { content, scope } = editedTour;
  const { limits } = editedTour.city;
  const [isTitleTouched, setIsTitleTouched] = useState(false);
  const hasTitleError = (showsAllErrors || isTitleTouched) && !isTitleValid(content.title, limits);
  const titleLimits = { min: limits.titleMinLength, max: limits.titleMaxLength };

  return (
    <>
      <TextField
        label={t('tourAuthoring.fields.title')}
        value={content.title}
        characterLimit={limits.titleMaxLength}
        error={hasTitleError ? t('tourAuthoring.fields.titleError', titleLimits) : null}
        enterKeyHint="done"
        onChangeText={(title) => onChange({ title })}
        onBlur={() => setIsTitleTouched(true)}
      />
      <LongTextField
        label={t('tourAuthoring.fields.description')}
        value={content.description}
        characterLimit={limits.bodyMaxLength}
        style={styles.description}
        onChangeText={(description) => onChange({ description })}
      />
      <LanguageField
        label={t('tourAuthoring.fields.language')}
        value={content.language}
        onChange={(language) => onChange({ language })}
      />
      {scope === 'curated' && (
        <TourTopicField topicId={content.topicId} onChange={(topicId) => onChange({ topicId })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ description: { minHeight: 76 } });
