import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useReviewQueue } from '@/hooks/proposals/useProposals';

export function ReviewQueueRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const totalCount = useReviewQueue().data?.totalCount;
  return (
    <ListRow
      icon="file-tray-full-outline"
      title={t('review.title')}
      value={totalCount ? String(totalCount) : undefined}
      onPress={() => router.push('/admin/review')}
    />
  );
}
