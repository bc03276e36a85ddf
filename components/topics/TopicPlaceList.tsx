import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PlaceRow } from '@/components/places/PlaceRow';
import { DeferredList } from '@/components/ui/DeferredList';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { STACK_HEADER_HEIGHT } from '@/components/ui/StackHeader';
import { StatusView } from '@/components/ui/StatusView';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useTopicPlaces } from '@/hooks/topics/useTopicPlaces';
import { useDeferredMount } from '@/hooks/useDeferredMount';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlaceListItem, Topic } from '@/types/api';
import { EMPTY_TOPIC_SEARCH } from '@/utils/topics/topicSearch';

import { TopicPlaceFilter } from './TopicPlaceFilter';

interface TopicPlaceListProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  topic: Topic;
  header: ReactNode;
}

const MIN_ROW_HEIGHT = 89;
const FILTER_HEIGHT = 160;

export function TopicPlaceList({ topic, header, ...scrollProps }: TopicPlaceListProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { formatNumber } = useFormatters();
  const listRef = useRef<FlashListRef<PlaceListItem>>(null);
  const filterOffsetRef = useRef(0);
  const [filter, setFilter] = useState(EMPTY_TOPIC_SEARCH);
  const [resetCount, setResetCount] = useState(0);
  const { query, places } = useTopicPlaces(topic.id, filter);
  // The header fills most of the screen, so the rest can follow it.
  const isComplete = useDeferredMount();
  const count = query.data ? places.length : topic.placeCount;
  const headerHeight = insets.top + STACK_HEADER_HEIGHT;
  // A short result must still fill the screen, or the field would slide down behind the keyboard.
  const footerHeight = windowHeight - headerHeight - FILTER_HEIGHT - places.length * MIN_ROW_HEIGHT;

  function resetFilter() {
    setFilter(EMPTY_TOPIC_SEARCH);
    setResetCount(resetCount + 1);
  }

  function scrollToFilter() {
    listRef.current?.scrollToOffset({ offset: filterOffsetRef.current - headerHeight });
  }

  return (
    <DeferredList
      {...scrollProps}
      ref={listRef}
      data={isComplete ? places : null}
      keyExtractor={(place) => place.id}
      renderItem={renderPlace}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <View>
          <View onLayout={(event) => (filterOffsetRef.current = event.nativeEvent.layout.height)}>
            {header}
          </View>
          {isComplete && (
            <View style={styles.filter}>
              <Section
                title={t('topics.placeCount', { count, formattedCount: formatNumber(count) })}
              >
                <TopicPlaceFilter
                  key={resetCount}
                  categories={topic.categories}
                  onChange={setFilter}
                  onFocus={scrollToFilter}
                />
              </Section>
            </View>
          )}
        </View>
      }
      ListFooterComponent={
        isComplete ? (
          <View style={{ minHeight: Math.max(footerHeight, 0), paddingBottom: insets.bottom }}>
            <QueryView query={query}>
              {() =>
                places.length === 0 && (
                  <View>
                    <NoPlaces topic={topic} onResetFilter={resetFilter} />
                  </View>
                )
              }
            </QueryView>
          </View>
        ) : null
      }
    />
  );
}

const renderPlace = ({ item }: { item: PlaceListItem }) => <PlaceRow place={item} />;

function NoPlaces({ topic, onResetFilter }: { topic: Topic; onResetFilter: () => void }) {
  const { t } = useTranslation();
  if (topic.placeCount === 0) {
    return (
      <StatusView
        icon="location-outline"
        title={t('topics.noPlacesTitle')}
        message={t('topics.emptyMessage')}
      />
    );
  }
  return (
    <StatusView
      icon="search-outline"
      title={t('topics.noMatchTitle')}
      message={t('topics.noMatchMessage')}
      secondaryAction={{ label: t('topics.resetFilter'), onPress: onResetFilter }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { marginHorizontal: -SCREEN_PADDING },
  filter: { paddingTop: SPACING.xxl, paddingHorizontal: SCREEN_PADDING },
});
