import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { useServices } from '@/context/ServicesContext';
import { useTopics } from '@/hooks/content/useTopics';
import { useTopicOptions } from '@/hooks/placeEditing/useTopicOptions';

interface TourTopicFieldProps {
  topicId: string | null;
  onChange(topicId: string | null): void;
}

/** A draft topic starts its preview, which adds its places to the map and the search. */
export function TourTopicField({ topicId, onChange }: TourTopicFieldProps) {
  const { t } = useTranslation();
  const { startPreview } = useServices().topicPreview;
  const allTopics = useTopicOptions();
  // Only the published topics are cached for offline use.
  const publishedTopics = useTopics().data ?? [];
  const draftTopicId = allTopics?.find(({ id, isDraft }) => isDraft && id === topicId)?.id;

  useEffect(() => {
    if (draftTopicId) startPreview(draftTopicId);
  }, [draftTopicId, startPreview]);

  return (
    <>
      <SelectField
        label={t('tourAuthoring.fields.topic')}
        options={[
          ...(allTopics ?? publishedTopics).map(({ id, title }) => ({ value: id, label: title })),
          { value: '', label: t('tourAuthoring.fields.noTopic') },
        ]}
        value={topicId ?? ''}
        onChange={(value) => onChange(value || null)}
      />
      {draftTopicId ? (
        <Notice icon="eye-off-outline" message={t('topicPreview.tourNotice')} />
      ) : null}
    </>
  );
}
