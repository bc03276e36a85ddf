import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useReportedTours } from '@/hooks/tourReports/useTourReports';

export function ReportsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const openCount = useReportedTours().data?.filter((tour) => !tour.takedownReason).length;
  return (
    <ListRow
      icon="flag-outline"
      title={t('tourReports.title')}
      value={openCount ? String(openCount) : undefined}
      onPress={() => router.push('/admin/reports')}
    />
  );
}
