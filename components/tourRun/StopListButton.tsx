import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TourStopList } from '@/components/tours/TourStopList';
import { Button } from '@/components/ui/Button';
import { IconButton, type IconButtonVariant } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/context/ServicesContext';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';

/** Opens the list of all stops, from which the tour can also be ended early. */
export function StopListButton({ run, variant }: { run: TourRunView; variant: IconButtonVariant }) {
  const { t } = useTranslation();
  const { tourRun } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton
        variant={variant}
        icon="list"
        label={t('tourRun.allStops')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        title={run.tour.title}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        footer={
          <Button variant="danger" label={t('tourRun.end')} onPress={() => void tourRun.stop()} />
        }
      >
        <TourStopList
          stops={run.tour.stops}
          currentStopId={run.stop.id}
          progress={run.progress}
          onStopPress={(stop) => {
            setIsVisible(false);
            tourRun.selectStop(stop);
          }}
        />
      </Sheet>
    </>
  );
}
