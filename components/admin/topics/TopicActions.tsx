import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/config/theme';
import { useServices } from '@/context/ServicesContext';
import { useTopicDeletion } from '@/hooks/admin/useAdminTopics';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/api/ApiError';
import type { AdminTopic } from '@/types/admin';

/** Previews a draft, and deletes a topic without places. */
export function TopicActions({ topic, title }: { topic: AdminTopic; title: string }) {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const { startPreview } = useServices().topicPreview;
  const deletion = useTopicDeletion(topic.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const describeError = (error: Error) =>
    hasErrorCode(error, 'topic_in_use') ? t('admin.topics.deletion.inUse') : getErrorMessage(error);

  function openPreview(): void {
    startPreview(topic.id);
    router.push(`/topics/${topic.id}`);
  }

  function closeSheet(): void {
    setIsConfirming(false);
    deletion.reset();
  }

  return (
    <>
      {topic.status === 'draft' && (
        <>
          <Divider inset={SPACING.lg} />
          <ListRow icon="eye-outline" title={t('topicPreview.start')} onPress={openPreview} />
        </>
      )}
      {topic.categories.every(({ placeCount }) => placeCount === 0) && (
        <>
          <Divider inset={SPACING.lg} />
          <ListRow
            isDestructive
            icon="trash-outline"
            title={t('admin.topics.deletion.button')}
            trailing={null}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('admin.topics.deletion.title', { title })}
        message={t('admin.topics.deletion.message')}
        confirmLabel={t('admin.topics.deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error && describeError(deletion.error)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
