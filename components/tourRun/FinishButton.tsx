import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';
import { getStopStatus } from '@/utils/tourRun/tourProgress';

/** Leads to the closing screen, which clears the progress. With open stops, it asks first. */
export function FinishButton({ run: { tour, progress, stop } }: { run: TourRunView }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const openStopCount = tour.stops.filter((tourStop) => {
    const status = getStopStatus(progress, tourStop);
    // The visitor knows that they cut short the stop on the card.
    return status !== 'played' && !(tourStop === stop && status === 'started');
  }).length;

  function finishTour() {
    setIsConfirming(false);
    router.replace(`/tours/${tour.id}/end`);
  }

  return (
    <>
      <Button
        icon="checkmark"
        variant={openStopCount > 0 ? 'text' : 'primary'}
        label={t('tourRun.finish')}
        onPress={openStopCount > 0 ? () => setIsConfirming(true) : finishTour}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('tourRun.finishTitle')}
        message={t('tourRun.finishMessage', { count: openStopCount })}
        confirmLabel={t('tourRun.finishConfirm')}
        cancelLabel={t('tourRun.finishCancel')}
        onConfirm={finishTour}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
