import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import { useCanDetectArrival, useLocationAvailability } from '@/hooks/location/useLocation';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';
import { findTargetStop } from '@/utils/tourRun/tourProgress';

/** Says why arrivals are not being detected, if they are not. */
export function TrackingNotice({ run: { tour, progress, tracking } }: { run: TourRunView }) {
  const { t } = useTranslation();
  const { location, tourRun } = useServices();
  const availability = useLocationAvailability();
  const canDetectArrival = useCanDetectArrival();
  const isIdle = tracking === 'idle';
  const targetStop = findTargetStop(tour, progress);
  if (!targetStop) return null;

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
          label: t('common.openSettings'),
          onPress: () => void location.openSettings(),
        }}
      />
    );
  }
  if (tracking === 'weak') {
    return (
      <Notice
        tone="warning"
        title={t('tourRun.weakSignal')}
        message={t('tourRun.weakSignalMessage', { number: tour.stops.indexOf(targetStop) + 1 })}
        action={{
          label: t('tourRun.confirmArrival'),
          onPress: () => tourRun.confirmArrival(targetStop),
        }}
      />
    );
  }
  if (!isIdle) return null;
  return (
    <Notice
      icon="pause-circle-outline"
      message={t('tourRun.idleMessage')}
      action={{ label: t('tourRun.resumeTracking'), onPress: tourRun.resumeTracking }}
    />
  );
}
