import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { QueryError } from '@/components/ui/QueryError';
import { StatusView } from '@/components/ui/StatusView';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useSearchHits } from '@/hooks/search/useSearchQueries';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOffline } from '@/hooks/useIsOffline';

import { HitSections, type HitSectionsProps } from './HitSections';

type SearchResultsProps = Omit<HitSectionsProps, 'hits'>;

function NoHits({ text }: { text: string }) {
  const { t } = useTranslation();
  useAnnouncement(t('search.emptyTitle'));
  return (
    <StatusView
      icon="search"
      title={t('search.emptyTitle')}
      message={t('search.empty', { text })}
    />
  );
}

function SearchContent({ text, ...sectionProps }: SearchResultsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { query, isTooShort, isCurrent: isQueryCurrent } = useSearchHits(text);
  // A keystroke can interrupt the rendering of an answer.
  const data = useDeferredValue(query.data);
  const isCurrent = isQueryCurrent && data === query.data;

  if (isOffline && !isCurrent) {
    return (
      <StatusView
        icon="cloud-offline-outline"
        title={t('errors.offline')}
        message={t('search.offline')}
      />
    );
  }
  if (isTooShort) {
    return (
      <StatusView icon="search" title={t('search.promptTitle')} message={t('search.prompt')} />
    );
  }
  if (!data && query.error) {
    return <QueryError error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!data?.hits.length) {
    return isCurrent ? (
      <NoHits text={text} />
    ) : (
      <View style={styles.placeholder}>
        <LoadingPlaceholder itemCount={3} />
      </View>
    );
  }
  // The hits of the previous text stay, so that the list does not jump while the user types.
  return (
    <View>
      <View aria-hidden={!isCurrent} style={!isCurrent && styles.outdated}>
        <HitSections {...data} {...sectionProps} />
      </View>
      {!isCurrent && (
        <View
          accessible
          role="progressbar"
          aria-label={t('search.searching')}
          style={styles.spinner}
        >
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        </View>
      )}
    </View>
  );
}

/** The best hits for `text`, or the state of the search for them. */
export const SearchResults = memo(function SearchResults(props: SearchResultsProps) {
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

const styles = StyleSheet.create({
  results: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  placeholder: { paddingTop: SPACING.md },
  outdated: { opacity: 0.3, pointerEvents: 'none' },
  spinner: { position: 'absolute', top: SPACING.md, right: 0 },
});
