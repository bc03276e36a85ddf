import { useTranslation } from 'react-i18next';

import { useDownloads } from '@/hooks/downloads/useDownloads';
import { useFormatters } from '@/hooks/useFormatters';

export function useDownloadSummary(): string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const downloads = useDownloads();
  if (downloads.length === 0) return t('downloads.none');
  const totalBytes = downloads.reduce((sum, { bytes }) => sum + bytes, 0);
  return t('downloads.summary', { count: downloads.length, size: formatBytes(totalBytes) });
}
