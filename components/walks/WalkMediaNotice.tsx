import { useTranslation } from 'react-i18next';

import { IconLabel } from '@/components/ui/IconLabel';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWalkMediaStatus } from '@/hooks/walks/useWalks';
import type { Walk } from '@/types/walks';

/** Shows until all pictures and recordings of a started walk are on the phone. */
export function WalkMediaNotice({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { walks } = useServices();
  const isOffline = useIsOffline();
  const { storedCount, isComplete, isSyncing } = useWalkMediaStatus(walk);
  if (isComplete) return null;
  if (isSyncing) {
    const label = t('walks.media.saving', { storedCount, totalCount: walk.mediaUrls.length });
    return <IconLabel icon="cloud-download-outline" label={label} />;
  }
  const retryAction = { label: t('common.retry'), onPress: () => void walks.syncMedia() };
  return (
    <Notice
      icon="cloud-offline-outline"
      message={t('walks.media.incomplete')}
      action={isOffline ? undefined : retryAction}
    />
  );
}
