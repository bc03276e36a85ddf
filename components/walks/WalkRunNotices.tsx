import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import { useWalk } from '@/hooks/walks/useWalks';
import { findTargetStop } from '@/utils/tourRun/tourProgress';
import { calculateReturnDistanceM } from '@/utils/walks/walkContent';

import { WalkMediaNotice } from './WalkMediaNotice';

/** What the run screen adds for a walk. It renders nothing for a tour from the server. */
export function WalkRunNotices({ run: { tour, progress, stop } }: { run: TourRunView }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const walk = useWalk(tour.id);
  if (!walk) return null;
  const isAtEnd = stop === tour.stops.at(-1) && !findTargetStop(tour, progress);
  const returnDistanceM = calculateReturnDistanceM(walk);
  return (
    <>
      {isAtEnd && returnDistanceM > 0 && (
        <Notice
          icon="return-down-back"
          message={t('walks.returnLeg', { distance: formatDistance(returnDistanceM) })}
        />
      )}
      <WalkMediaNotice walk={walk} />
    </>
  );
}
