import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/config/theme';
import { useAuthoredTourList } from '@/hooks/tourAuthoring/useAuthoredTourList';
import { useTourSync } from '@/hooks/tourAuthoring/useTourWorkspace';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import type { TourScope } from '@/types/tourAuthoring';

import { AuthoredTourCard } from './AuthoredTourCard';
import { LIST_PATHS } from './tourPaths';

/** My tours, or the museum's tours for an editor. */
export function TourListScreen({ scope }: { scope: TourScope }) {
  const { t } = useTranslation();
  const entries = useAuthoredTourList(scope);
  const syncQuery = useTourSync(scope);
  const contentStyle = useContentStyle({ hasFooter: true });

  const refreshNotice = syncQuery.isError ? (
    <View style={styles.item}>
      <Notice
        icon="cloud-offline-outline"
        message={t('tourAuthoring.list.refreshFailed')}
        action={{
          label: t('common.retry'),
          isLoading: syncQuery.isFetching,
          onPress: () => void syncQuery.refetch(),
        }}
      />
    </View>
  ) : null;

  return (
    <StackScreen
      title={t(`tourAuthoring.list.title.${scope}`)}
      fallbackHref="/account"
      isScrollable={false}
      footer={
        <ActionBar>
          <Button
            icon="add"
            label={t('tourAuthoring.list.create')}
            style={styles.createButton}
            onPress={() => router.push(`${LIST_PATHS[scope]}/new`)}
          />
        </ActionBar>
      }
    >
      {entries.length > 0 ? (
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={refreshNotice}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <AuthoredTourCard scope={scope} {...item} />
            </View>
          )}
        />
      ) : (
        <ScrollContent hasFooter>
          <QueryView query={syncQuery} shape="rows">
            {() => (
              <StatusView
                icon="footsteps-outline"
                title={t('tourAuthoring.list.emptyTitle')}
                message={t(`tourAuthoring.list.empty.${scope}`)}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
  createButton: { flexGrow: 1 },
});
