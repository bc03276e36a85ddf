import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSwitchRow } from '@/components/forms/FormSwitchRow';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { usePlaceCountLabel } from '@/hooks/topics/usePlaceCountLabel';
import type { AdminTopic } from '@/types/admin';
import type { TopicValues } from '@/utils/admin/topicForm';

export function StatusFields({ storedTopic }: { storedTopic?: AdminTopic }) {
  const { t } = useTranslation();
  const isPublished = useWatch<TopicValues, 'isPublished'>({ name: 'isPublished' });
  const places = usePlaceCountLabel(storedTopic?.placeCount ?? 0);
  return (
    <>
      <Card isPadded={false}>
        <FormSwitchRow
          name="isPublished"
          title={t('admin.topics.published')}
          subtitle={t('admin.topics.status.publishedHint')}
          offSubtitle={t('admin.topics.status.draftHint')}
        />
      </Card>
      {storedTopic?.status === 'published' && !isPublished && (
        <Notice tone="warning" message={t('admin.topics.status.unpublishWarning', { places })} />
      )}
    </>
  );
}
