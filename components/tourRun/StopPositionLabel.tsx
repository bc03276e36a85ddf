import { useTranslation } from 'react-i18next';

import { Overline } from '@/components/ui/Overline';
import { useDistanceToStop, type TourRunView } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import { joinLabels } from '@/utils/joinLabels';
import { getStopStatus, isStopVisited } from '@/utils/tourRun/tourProgress';

/** "Stop 2 of 6 · You are here". A separate component, so that a fix re-renders only this line. */
export function StopPositionLabel({
  run,
  numberOfLines,
}: {
  run: TourRunView;
  numberOfLines?: number;
}) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { distanceM, isHere } = useDistanceToStop(run.stop);

  function describeProximity(): string | null {
    if (getStopStatus(run.progress, run.stop) === 'queued') return t('tourRun.waiting');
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
