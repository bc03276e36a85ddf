import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FilterField } from '@/components/ui/FilterField';
import { StatusView } from '@/components/ui/StatusView';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { SearchHit } from '@/types/api';

import { SearchResults, type SearchResultsProps, type SearchScope } from './SearchResults';

export const SEARCH_LABEL_KEYS = {
  all: 'search.label',
  places: 'search.placesLabel',
} as const;

export interface SearchPanelProps {
  scope?: SearchScope;
  onSelect(hit: SearchHit): void;
}

function SearchContent(props: SearchResultsProps) {
  const { t } = useTranslation();
  const limits = useCity().data?.limits;
  const isOffline = useIsOffline();
  if (isOffline) {
    return (
      <StatusView
        icon="cloud-offline-outline"
        title={t('errors.offline')}
        message={t('search.offline')}
      />
    );
  }
  if (props.text.length < (limits?.searchMinLength ?? 1)) {
    return (
      <StatusView icon="search" title={t('search.promptTitle')} message={t('search.prompt')} />
    );
  }
  return <SearchResults {...props} />;
}

const ResultArea = memo(function ResultArea(props: SearchResultsProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.results}
    >
      <SearchContent {...props} />
    </ScrollView>
  );
});

/** The search field above its results. It fills a sheet or a screen. */
export function SearchPanel({ scope = 'all', onSelect }: SearchPanelProps) {
  const { t } = useTranslation();
  const limits = useCity().data?.limits;
  const [text, setText] = useState('');
  // A keystroke renders the field at once, and the results afterwards.
  const searchText = useDeferredValue(text.trim());

  return (
    <View style={styles.panel}>
      <View style={styles.field}>
        <FilterField
          autoFocus
          label={t(SEARCH_LABEL_KEYS[scope])}
          maxLength={limits?.searchMaxLength}
          value={text}
          onChangeText={setText}
        />
      </View>
      <ResultArea text={searchText} scope={scope} onSelect={onSelect} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
  results: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
});
