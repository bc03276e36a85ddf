import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useWalk } from '@/hooks/walks/useWalks';
import { listVisitedStops } from '@/utils/tourRun/tourProgress';
import { calculateReturnDistanceM } from '@/utils/walks/walkContent';

import { WalkMediaNotice } from './WalkMediaNotice';

/** What the run screen adds for a walk. It renders nothing for a tour from the server. */
export function WalkRunNotices({ run: { tour, progress } }: { run: TourRunView }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isOffline = useIsOffline();
  const walk = useWalk(tour.id);
  if (!walk) return null;
  const isAtEnd = listVisitedStops(tour, progress).at(-1) === tour.stops.at(-1);
  const returnDistanceM = calculateReturnDistanceM(walk);
  // Without a start position, a round trip ends at its first stop.
  const params = walk.plan.startPosition
    ? { walkId: tour.id }
    : { placeId: tour.stops[0]?.place.id };
  const openNavigation = () => router.push({ pathname: '/navigation', params });
  return (
    <>
      {isAtEnd && returnDistanceM > 0 && (
        <Notice
          icon="return-down-back"
          message={t('walks.returnLeg', { distance: formatDistance(returnDistanceM) })}
          action={
            isOffline ? undefined : { label: t('walks.navigateBack'), onPress: openNavigation }
          }
        />
      )}
      <WalkMediaNotice walk={walk} />
    </>
  );
}
