import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { SuggestCorrectionButton } from '@/components/corrections/SuggestCorrectionButton';
import { HistoricalMapLinks } from '@/components/historicalMaps/HistoricalMapLinks';
import { NavigateButton } from '@/components/navigation/NavigateButton';
import { EditPlaceButton } from '@/components/placeEditing/EditPlaceButton';
import { DockedMiniPlayer } from '@/components/tourRun/DockedMiniPlayer';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { BookmarkButton } from '@/components/walks/BookmarkButton';
import { SPACING } from '@/config/theme';
import { RemembranceScope } from '@/context/ThemeContext';
import { usePlace } from '@/hooks/content/usePlace';
import { useLocationWatch } from '@/hooks/location/useLocation';
import { useEasyLanguageChoice } from '@/hooks/useEasyLanguageChoice';
import type { Place } from '@/types/api';

import { ListenButton } from './ListenButton';
import { NearbyStories } from './NearbyStories';
import { PlaceArticle } from './PlaceArticle';
import { PlaceTours } from './PlaceTours';
import { SharePlaceButton } from './SharePlaceButton';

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
  const easyLanguage = useEasyLanguageChoice();
  const footer = (
    <ActionBar>
      <DockedMiniPlayer />
      <NavigateButton place={place} style={{ flexGrow: 5 }} />
      <ListenButton place={place} isEasyLanguage={easyLanguage.isSelected} />
    </ActionBar>
  );
  return (
    <RemembranceScope isActive={place.isSensitive}>
      <HeroScreen
        title={place.title}
        right={
          <>
            <BookmarkButton place={place} />
            <SharePlaceButton place={place} />
          </>
        }
        footer={footer}
      >
        {(scrollProps) => (
          <ScrollView {...scrollProps}>
            <PlaceArticle place={place} easyLanguage={easyLanguage}>
              <PlaceTours tours={place.tours} />
              <HistoricalMapLinks place={place} />
              <View style={{ gap: SPACING.sm }}>
                <Button
                  variant="secondary"
                  icon="map-outline"
                  label={t('places.showOnMap')}
                  onPress={() => router.dismissTo({ pathname: '/', params: { placeId: place.id } })}
                />
                <SuggestCorrectionButton placeId={place.id} />
                <EditPlaceButton placeId={place.id} />
              </View>
              <NearbyStories place={place} />
            </PlaceArticle>
          </ScrollView>
        )}
      </HeroScreen>
    </RemembranceScope>
  );
}
