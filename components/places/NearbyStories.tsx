import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Overline } from '@/components/ui/Overline';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useFormatters } from '@/hooks/useFormatters';
import type { Place } from '@/types/api';
import { findNearbyPlaces, MAX_RADIUS_M } from '@/utils/nearbyPlaces';
import { hasFeature } from '@/utils/placeFilter/matchFilter';

import { PlaceRow } from './PlaceRow';

const STORY_COUNT = 3;

/** The nearest places with a body text, apart from those that the page already lists. */
export function NearbyStories({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const listedIds = [place, ...place.sameAddressPlaces].map(({ id }) => id);
  const stories = (usePlaces({ refetchOnMount: false }).data ?? []).filter(
    (other) => hasFeature(other, 'story') && !listedIds.includes(other.id),
  );
  const nearestStories = findNearbyPlaces(stories, place, MAX_RADIUS_M).slice(0, STORY_COUNT);
  if (nearestStories.length === 0) return null;
  return (
    <View>
      <Overline role="heading">{t('places.nearbyStories')}</Overline>
      {nearestStories.map(({ place: story, distanceM }) => (
        <PlaceRow
          key={story.id}
          place={story}
          trailing={<AppText variant="secondaryStrong">{formatDistance(distanceM)}</AppText>}
        />
      ))}
    </View>
  );
}
