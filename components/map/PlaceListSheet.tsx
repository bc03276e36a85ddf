import { useIsFocused } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlaceRow } from '@/components/places/PlaceRow';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { RestorableList } from '@/components/ui/RestorableList';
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

/** The places of an address, a cluster or an import. It hides while another screen is on top. */
export function PlaceListSheet({ places, title, onPlacePress, onClose }: PlaceListSheetProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const scrollIndexRef = useRef(0);
  const isShort = places.length <= MAX_SHORT_LIST_LENGTH;
  const countKey = isOneAddress(places) ? 'map.peopleHere' : 'map.placesHere';
  return (
    <Sheet
      isVisible={isFocused}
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
          <RestorableList
            getScrollIndex={() => scrollIndexRef.current}
            onScrollIndexChange={(index) => (scrollIndexRef.current = index)}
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
