import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PendingCountRow } from '@/components/admin/PendingCountRow';
import { ListSection } from '@/components/ui/ListSection';
import { useOverview } from '@/hooks/admin/useOverview';

export function MuseumSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = useOverview().data?.pendingCounts;
  return (
    <ListSection title={t('auth.sections.museum')}>
      <PendingCountRow
        icon="albums-outline"
        title={t('admin.title')}
        subtitle={t('admin.subtitle')}
        count={counts && counts.proposals + counts.corrections + counts.reportedTours}
        onPress={() => router.push('/admin')}
      />
    </ListSection>
  );
}
