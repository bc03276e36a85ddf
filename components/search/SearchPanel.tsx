import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterField } from '@/components/ui/FilterField';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import {
  useSearchSession,
  useSearchState,
  type SearchSession,
} from '@/hooks/search/useSearchSession';
import type { SearchHit } from '@/types/api';

import { AllMatchesList, NearAddressList } from './SearchLists';
import { SearchResults } from './SearchResults';

export const SEARCH_LABEL_KEYS = {
  all: 'search.label',
  places: 'search.placesLabel',
} as const;

interface SearchPanelProps {
  /** With `places`, an address, street or district leads to the places near it. */
  scope?: keyof typeof SEARCH_LABEL_KEYS;
  onSelect(hit: SearchHit): void;
}

interface SearchViewProps extends SearchPanelProps {
  search: SearchSession;
  onShowOnMap?(placeIds: string[]): void;
}

/** The search field above its results. It fills a sheet or a screen. */
export function SearchView({ search, scope = 'all', onSelect, onShowOnMap }: SearchViewProps) {
  const { t } = useTranslation();
  const limits = useCity().data?.limits;
  const typedText = useSearchState(search, 'text');
  // The keyboard would cover the results that the user returns to.
  const [isNewSearch] = useState(typedText === '');
  // A keystroke or tap renders the field at once, and the results afterwards.
  const text = useDeferredValue(typedText.trim());
  const list = useDeferredValue(useSearchState(search, 'list'));

  const { setList } = search;
  const selectHit = useCallback(
    (hit: SearchHit) => {
      if (scope === 'all' || hit.kind === 'place') onSelect(hit);
      else setList({ kind: 'near', origin: hit });
    },
    [scope, onSelect, setList],
  );
  const showAll = useCallback(() => setList({ kind: 'all' }), [setList]);

  return (
    <View style={styles.panel}>
      <View style={styles.field}>
        <FilterField
          autoFocus={isNewSearch}
          label={t(SEARCH_LABEL_KEYS[scope])}
          maxLength={limits?.searchMaxLength}
          value={typedText}
          onChangeText={search.setText}
        />
      </View>
      {list?.kind === 'all' && (
        <AllMatchesList search={search} text={text} onSelect={onSelect} onShowOnMap={onShowOnMap} />
      )}
      {list?.kind === 'near' && (
        <NearAddressList search={search} origin={list.origin} onSelect={onSelect} />
      )}
      {!list && (
        <SearchResults
          text={text}
          onSelect={selectHit}
          onShowAll={showAll}
          onShowOnMap={onShowOnMap}
        />
      )}
    </View>
  );
}

/** A search that ends with its first selection. */
export function SearchPanel(props: SearchPanelProps) {
  return <SearchView {...props} search={useSearchSession()} />;
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
});
