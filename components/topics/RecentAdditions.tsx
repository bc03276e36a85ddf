import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceListSheet } from '@/components/map/PlaceListSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { RemembranceScope } from '@/context/ThemeContext';
import { useTopics } from '@/hooks/content/useTopics';
import { useRecentAdditions, type ResolvedAddition } from '@/hooks/topics/useRecentAdditions';
import { useFormatters } from '@/hooks/useFormatters';
import type { Topic } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

const INITIAL_ROW_COUNT = 2;

function AdditionRow({ addition, topics }: { addition: ResolvedAddition; topics: Topic[] }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { tour, places, publishedAt } = addition;
  const [isListOpen, setIsListOpen] = useState(false);
  const date = formatDate(publishedAt);

  if (tour) {
    return (
      <ListRow
        icon="headset-outline"
        title={tour.title}
        subtitle={joinLabels(t('topics.recent.tour'), date)}
        onPress={() => router.push(`/tours/${tour.id}`)}
      />
    );
  }
  const [place] = places;
  if (place && places.length === 1) {
    return (
      <ListRow
        icon="location-outline"
        title={place.title}
        subtitle={joinLabels(place.address, date)}
        onPress={() => router.push(`/places/${place.id}`)}
      />
    );
  }

  const title = t('topics.recent.places', { formattedCount: formatNumber(places.length) });
  return (
    <>
      <ListRow
        icon="albums-outline"
        title={title}
        subtitle={joinLabels(topics.map(({ shortTitle }) => shortTitle).join(', '), date)}
        onPress={() => setIsListOpen(true)}
      />
      {isListOpen && (
        <PlaceListSheet
          places={places}
          title={title}
          onClose={() => setIsListOpen(false)}
          onPlacePress={({ id }) => router.push(`/places/${id}`)}
        />
      )}
    </>
  );
}

export function RecentAdditions() {
  const { t } = useTranslation();
  const additions = useRecentAdditions();
  const allTopics = useTopics().data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  if (additions.length === 0) return null;

  function renderRow(addition: ResolvedAddition) {
    const topics = allTopics.filter(({ id }) => addition.topicIds.includes(id));
    const categories = topics.flatMap((topic) => topic.categories);
    return (
      <RemembranceScope
        key={addition.tour?.id ?? addition.publishedAt}
        isActive={categories.some(({ isSensitive }) => isSensitive)}
      >
        <AdditionRow addition={addition} topics={topics} />
      </RemembranceScope>
    );
  }

  const isComplete = isExpanded || additions.length <= INITIAL_ROW_COUNT + 1;
  return (
    <ListSection title={t('topics.recent.title')}>
      {(isComplete ? additions : additions.slice(0, INITIAL_ROW_COUNT)).map(renderRow)}
      {!isComplete && (
        <ListRow
          icon="ellipsis-horizontal"
          title={t('topics.recent.showMore', { number: additions.length - INITIAL_ROW_COUNT })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListSection>
  );
}
