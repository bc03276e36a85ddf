import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { WaitingRow } from '@/components/admin/WaitingRow';
import { ListSection } from '@/components/ui/ListSection';
import { useOverview } from '@/hooks/admin/useOverview';

export function MuseumSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const counts = useOverview().data?.waitingCounts;
  return (
    <ListSection title={t('auth.sections.museum')}>
      <WaitingRow
        icon="albums-outline"
        title={t('admin.title')}
        subtitle={t('admin.subtitle')}
        count={counts && counts.proposals + counts.corrections + counts.reportedTours}
        onPress={() => router.push('/admin')}
      />
    </ListSection>
  );
}
