import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from '@/components/places/PlaceRow';
import { DeferredList } from '@/components/ui/DeferredList';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Sheet } from '@/components/ui/Sheet';
import { SCREEN_PADDING } from '@/config/theme';
import type { PlaceListItem } from '@/types/api';
import { isOneAddress } from '@/utils/addressGroups';

/** A longer list fills the screen and is virtualised. */
const MAX_SHORT_LIST_LENGTH = 8;

interface PlaceListSheetProps {
  places: PlaceListItem[];
  /** Defaults to the number of places here, or of people at this address. */
  title?: string;
  onPlacePress(place: PlaceListItem): void;
  onClose(): void;
}

/** The places of an address, or of a cluster that no zoom level splits. */
export function PlaceListSheet({ places, title, onPlacePress, onClose }: PlaceListSheetProps) {
  const { t } = useTranslation();
  const isShort = places.length <= MAX_SHORT_LIST_LENGTH;
  const countKey = isOneAddress(places) ? 'map.peopleHere' : 'map.placesHere';
  return (
    <Sheet
      isVisible
      isScrollable={isShort}
      title={title ?? t(countKey, { count: places.length })}
      onClose={onClose}
    >
      {isShort ? (
        <View>
          {places.map((place) => (
            <PlaceRow key={place.id} place={place} onPress={onPlacePress} />
          ))}
        </View>
      ) : (
        <DeferredMount>
          <DeferredList
            data={places}
            renderItem={({ item }) => <PlaceRow place={item} onPress={onPlacePress} />}
            contentContainerStyle={styles.list}
          />
        </DeferredMount>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SCREEN_PADDING } });
