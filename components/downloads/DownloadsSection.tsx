import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';

import { useDownloadSummary } from './useDownloadSummary';

/** The Account screen's link to the downloads. */
export function DownloadsSection() {
  const { t } = useTranslation();
  return (
    <ListSection title={t('downloads.accountSection')}>
      <ListRow
        icon="download-outline"
        title={t('downloads.title')}
        subtitle={useDownloadSummary()}
        onPress={() => router.push('/downloads')}
      />
    </ListSection>
  );
}
