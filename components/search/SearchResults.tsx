import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { QueryError } from '@/components/ui/QueryError';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/config/theme';
import { usePlacesById } from '@/hooks/content/usePlaces';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useSearch } from '@/hooks/useSearch';
import type { SearchHit } from '@/types/api';

import { SearchHitRow } from './SearchHitRow';

export type SearchScope = 'all' | 'places';

export interface SearchResultsProps {
  text: string;
  scope: SearchScope;
  onSelect(hit: SearchHit): void;
}

export function SearchResults({ text, scope, onSelect }: SearchResultsProps) {
  const { t } = useTranslation();
  const { query, isSettled } = useSearch(text);
  const placesById = usePlacesById();
  // Deferred, so that rendering new rows never delays a keystroke.
  const allHits = useDeferredValue(query.data);
  const hits = allHits?.filter(({ kind }) => scope === 'all' || kind === 'place');
  const isCurrent = isSettled && allHits === query.data;
  useAnnouncement(hits && isCurrent ? t('search.hitCount', { count: hits.length }) : null);

  if (!hits && query.error)
    return <QueryError error={query.error} onRetry={() => void query.refetch()} />;
  if (hits?.length) {
    return hits.map((hit) => (
      <SearchHitRow
        key={hit.placeId ?? `${hit.title} ${hit.lat} ${hit.lon}`}
        hit={hit}
        place={placesById.get(hit.placeId ?? '')}
        onPress={onSelect}
      />
    ));
  }
  if (hits && isCurrent) {
    return (
      <StatusView
        icon="search"
        title={t('search.emptyTitle')}
        message={t('search.empty', { text })}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <LoadingPlaceholder itemCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { paddingTop: SPACING.md } });
