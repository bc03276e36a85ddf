import { useTranslation } from 'react-i18next';

import { useAdminTopics } from '@/hooks/admin/useAdminTopics';
import { useTranslationSelector } from '@/hooks/admin/useTranslationSelector';
import type { TopicOption } from '@/types/placeEditing';

/** The topics that an editor can file a place under, drafts included. */
export function useTopicOptions(): TopicOption[] | undefined {
  const { t } = useTranslation();
  const selectTranslation = useTranslationSelector();
  const topics = useAdminTopics().data;
  return topics?.map(({ id, status, categories, ...topic }) => {
    const title = selectTranslation(topic.title);
    const isDraft = status === 'draft';
    return {
      id,
      isDraft,
      title: isDraft ? t('placeEditing.list.draftTopic', { title }) : title,
      categories: categories.map(({ key, name }) => ({ key, name: selectTranslation(name) })),
    };
  });
}
