import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import type { useCurrentPosition } from '@/hooks/location/useCurrentPosition';

export function LocationStatusNotice({ status, cancel }: ReturnType<typeof useCurrentPosition>) {
  const { t } = useTranslation();
  const { location } = useServices();
  if (status === 'idle') return null;
  const action =
    status === 'locating'
      ? { label: t('common.cancel'), onPress: cancel }
      : { label: t('common.openSettings'), onPress: () => void location.openSettings() };
  return (
    <Notice
      icon="locate-outline"
      message={t(`placeEditing.position.status.${status}`)}
      action={action}
    />
  );
}
