import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import { useCanDetectArrival, useLocationAvailability } from '@/hooks/location/useLocation';

/** Says why arrivals are not being detected, if they are not. */
export function TrackingNotice() {
  const { t } = useTranslation();
  const { location, tourRun } = useServices();
  const availability = useLocationAvailability();
  const canDetectArrival = useCanDetectArrival();
  const isIdle = useStore(tourRun.store, (state) => state.isIdle);

  async function enableLocation() {
    if ((await location.requestPermission()) !== 'available') await location.openSettings();
  }

  if (availability !== 'available') {
    return (
      <Notice
        icon="hand-left-outline"
        message={t('tourRun.manualMessage')}
        action={{ label: t('tourRun.useLocation'), onPress: () => void enableLocation() }}
      />
    );
  }
  if (!canDetectArrival && !isIdle) {
    return (
      <Notice
        icon="hand-left-outline"
        message={t('tourRun.approximateMessage')}
        action={{
          label: t('navigation.openSettings'),
          onPress: () => void location.openSettings(),
        }}
      />
    );
  }
  if (!isIdle) return null;
  return (
    <Notice
      icon="pause-circle-outline"
      message={t('tourRun.idleMessage')}
      action={{ label: t('tourRun.resumeTracking'), onPress: () => void tourRun.resumeTracking() }}
    />
  );
}
