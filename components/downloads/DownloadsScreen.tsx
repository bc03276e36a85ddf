import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Overline } from '@/components/ui/Overline';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useDownloads, useDownloadSummary } from '@/hooks/downloads/useDownloads';

import { DownloadCard } from './DownloadCard';

export function DownloadsScreen() {
  const { t } = useTranslation();
  const downloads = useDownloads();
  const summary = useDownloadSummary();
  return (
    <StackScreen title={t('downloads.title')} fallbackHref="/account">
      {downloads.length === 0 ? (
        <StatusView
          icon="download-outline"
          title={t('downloads.emptyTitle')}
          message={t('downloads.emptyMessage')}
          action={{ label: t('downloads.browseTours'), onPress: () => router.dismissTo('/tours') }}
        />
      ) : (
        <Overline>{summary}</Overline>
      )}
      {downloads.map((download) => (
        <DownloadCard key={download.tourId} download={download} />
      ))}
    </StackScreen>
  );
}
