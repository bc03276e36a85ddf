import { createContext, memo, use, type PropsWithChildren } from 'react';

import { PlaceRow } from '@/components/places/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { useLocationFix } from '@/hooks/location/useLocation';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';
import type { NearbyAddress } from '@/utils/nearbyPlaces';

/** With the rounding to 10 m, a shown distance is at most 9 m from the latest fix's. */
const DISTANCE_UPDATE_M = 4;

const OriginContext = createContext<Coordinate | null>(null);

/** Hands the user's position to the rows, so that a short movement re-renders only distances. */
export function OriginProvider({ children }: PropsWithChildren) {
  return <OriginContext value={useLocationFix(DISTANCE_UPDATE_M)}>{children}</OriginContext>;
}

function DistanceLabel({ place }: { place: PlaceListItem }) {
  const origin = use(OriginContext);
  const { formatDistance } = useFormatters();
  return (
    origin && <AppText variant="label">{formatDistance(calculateDistanceM(origin, place))}</AppText>
  );
}

export const NearbyRow = memo(function NearbyRow({
  place,
  group,
}: Pick<NearbyAddress, 'place' | 'group'>) {
  return <PlaceRow place={place} addressGroup={group} trailing={<DistanceLabel place={place} />} />;
});
