import { useTranslation } from 'react-i18next';

import { Overline } from '@/components/ui/Overline';
import { useDistanceToStop, type TourRun } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import { joinLabels } from '@/utils/joinLabels';
import { isStopVisited } from '@/utils/tourRun/tourProgress';

/** "Stop 2 of 6 · You are here". A separate component, so that a fix re-renders only this line. */
export function StopPositionLabel({
  run,
  numberOfLines,
}: {
  run: TourRun;
  numberOfLines?: number;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { distanceM, isHere } = useDistanceToStop(run.stop);

  function describeProximity(): string | null {
    if (isStopVisited(run.progress, run.stop)) {
      return isHere ? t('tourRun.youAreHere') : t('tours.visited');
    }
    return distanceM === null ? null : formatDistance(distanceM);
  }

  const position = t('tourRun.stopPosition', {
    number: run.stopIndex + 1,
    count: run.tour.stops.length,
  });
  return (
    <Overline numberOfLines={numberOfLines}>{joinLabels(position, describeProximity())}</Overline>
  );
}
