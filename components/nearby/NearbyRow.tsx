import { createContext, memo, use } from 'react';

import { PlaceRow } from '@/components/places/PlaceRow';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';

/** The user's position. It is a context, so that a movement re-renders the distances alone. */
export const OriginContext = createContext<Coordinate | null>(null);

function DistanceLabel({ place }: { place: PlaceListItem }) {
  const origin = use(OriginContext);
  const { formatDistance } = useFormatters();
  return (
    origin && <AppText variant="label">{formatDistance(calculateDistanceM(origin, place))}</AppText>
  );
}

export const NearbyRow = memo(function NearbyRow({ place }: { place: PlaceListItem }) {
  return <PlaceRow place={place} trailing={<DistanceLabel place={place} />} />;
});
