import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { HeroScreen } from '@/components/ui/HeroScreen';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { RemembranceScope } from '@/context/ThemeContext';
import { usePlace } from '@/hooks/content/usePlace';
import { useLocationWatch } from '@/hooks/location/useLocationWatch';
import type { Place } from '@/types/api';

import { PlaceArticle } from './PlaceArticle';
import { PlaceTours } from './PlaceTours';

export function PlaceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  useLocationWatch();
  return (
    <QueryView
      query={usePlace(id)}
      shape="article"
      notFound={{ title: t('places.notFound') }}
      renderFrame={(state) => <StackScreen>{state}</StackScreen>}
    >
      {(place) => <PlaceDetail key={place.id} place={place} />}
    </QueryView>
  );
}

function PlaceDetail({ place }: { place: Place }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RemembranceScope isActive={place.isSensitive}>
      <HeroScreen title={place.title}>
        {(scrollProps) => (
          <ScrollView {...scrollProps}>
            <PlaceArticle place={place}>
              <PlaceTours tours={place.tours} />
              <ListSection>
                <ListRow
                  icon="map-outline"
                  title={t('places.showOnMap')}
                  onPress={() => router.dismissTo({ pathname: '/', params: { placeId: place.id } })}
                />
              </ListSection>
            </PlaceArticle>
          </ScrollView>
        )}
      </HeroScreen>
    </RemembranceScope>
  );
}
