import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from '@/components/places/PlaceRow';
import { Divider } from '@/components/ui/Divider';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useSavedPlaces } from '@/hooks/walks/useSavedPlaces';
import type { PlaceListItem } from '@/types/api';

import { BookmarkButton } from './BookmarkButton';
import { SavedPlacesFooter } from './SavedPlacesFooter';

const getRowKey = ({ id }: PlaceListItem) => id;
const renderRow = ({ item }: { item: PlaceListItem }) => (
  <View style={styles.row}>
    <View style={styles.place}>
      <PlaceRow place={item} />
    </View>
    <View>
      <View style={styles.bookmark}>
        <BookmarkButton place={item} variant="plain" />
      </View>
      <Divider />
    </View>
  </View>
);

function NoSavedPlaces() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <QueryView query={usePlaces()}>
        {() => (
          <StatusView
            icon="bookmark-outline"
            title={t('walks.saved.emptyTitle')}
            message={t('walks.saved.emptyMessage')}
            action={{ label: t('common.goToMap'), onPress: () => router.dismissTo('/') }}
          />
        )}
      </QueryView>
    </ScrollContent>
  );
}

export function SavedPlacesScreen() {
  const { t } = useTranslation();
  const places = useSavedPlaces();
  const contentStyle = useContentStyle({ hasFooter: true });
  const hasPlaces = places.length > 0;
  return (
    <StackScreen
      title={t('walks.saved.title')}
      fallbackHref="/tours"
      isScrollable={false}
      footer={hasPlaces && <SavedPlacesFooter placeIds={places.map(getRowKey)} />}
    >
      {hasPlaces ? (
        <FlashList
          data={places}
          renderItem={renderRow}
          keyExtractor={getRowKey}
          // By default, FlashList inserts new first rows above the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
        />
      ) : (
        <NoSavedPlaces />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  bookmark: { flexGrow: 1, justifyContent: 'center' },
  place: { flex: 1 },
});
