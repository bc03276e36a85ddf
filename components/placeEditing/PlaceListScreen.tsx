import { FlashList } from '@shopify/flash-list';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyList } from '@/components/ui/EmptyList';
import { FilterField } from '@/components/ui/FilterField';
import { getPagingProps } from '@/components/ui/getPagingProps';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import { useEditablePlaces } from '@/hooks/placeEditing/useEditablePlaces';
import { useTopicOptions } from '@/hooks/placeEditing/useTopicOptions';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { PLACE_GAPS } from '@/types/admin';
import type { PlaceStatus } from '@/types/placeEditing';

import { EditablePlaceRow } from './EditablePlaceRow';
import { FilterChip } from './FilterChip';
import { UnsentDraftList } from './UnsentDraftList';

const STATUSES = ['published', 'archived', 'pending', 'rejected'] as const;

export function PlaceListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const contentStyle = useContentStyle();
  const topics = useTopicOptions() ?? [];
  const [text, setText] = useState('');
  const params = useLocalSearchParams<{ topicId?: string; gap?: string }>();
  const [topicId, setTopicId] = useState(params.topicId);
  const [gap, setGap] = useState(PLACE_GAPS.find((value) => value === params.gap));
  const [status, setStatus] = useState<PlaceStatus>();
  const q = useDebouncedValue(text.trim()) || undefined;
  const query = useEditablePlaces({ q, status, topicId, gap });
  const unfilteredKey = gap ? 'complete' : 'empty';
  const emptyKey = q || status || topicId ? 'noMatch' : unfilteredKey;

  const createButton = (
    <IconButton
      variant="accent"
      icon="add"
      label={t('placeEditing.list.create')}
      onPress={() => router.push('/admin/places/new')}
    />
  );
  return (
    <StackScreen
      title={t('placeEditing.list.title')}
      fallbackHref="/admin"
      right={createButton}
      isScrollable={false}
    >
      <View style={styles.filters}>
        <FilterField
          label={t('placeEditing.list.search')}
          maxLength={useCity().data?.limits.searchMaxLength}
          value={text}
          onChangeText={setText}
        />
        <View style={styles.chips}>
          <FilterChip
            label={t('placeEditing.labels.topicId')}
            options={[
              { value: undefined, label: t('placeEditing.list.allTopics') },
              ...topics.map(({ id, title }) => ({ value: id, label: title })),
            ]}
            value={topicId}
            onChange={setTopicId}
          />
          <FilterChip
            label={t('placeEditing.list.status')}
            options={[
              { value: undefined, label: t('placeEditing.list.anyStatus') },
              ...STATUSES.map((value) => ({ value, label: t(`proposals.status.${value}`) })),
            ]}
            value={status}
            onChange={setStatus}
          />
          <FilterChip
            label={t('overview.sections.gaps')}
            options={[
              { value: undefined, label: t('overview.anyGap') },
              ...PLACE_GAPS.map((value) => ({ value, label: t(`overview.gaps.${value}`) })),
            ]}
            value={gap}
            onChange={setGap}
          />
        </View>
      </View>
      <QueryView
        query={query}
        shape="rows"
        renderFrame={(state) => (
          <ScrollContent>
            {query.isError && <UnsentDraftList mode="editor" />}
            {state}
          </ScrollContent>
        )}
      >
        {(places) => (
          <FlashList
            // A new filter starts at the top.
            key={`${q}/${status}/${topicId}/${gap}`}
            data={places}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <EditablePlaceRow
                place={item}
                isInDraftTopic={topics.some(({ id, isDraft }) => isDraft && id === item.topicId)}
              />
            )}
            ListEmptyComponent={
              <EmptyList
                icon="location-outline"
                title={t(`placeEditing.list.${emptyKey}.title`)}
                message={t(`placeEditing.list.${emptyKey}.message`)}
              />
            }
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
            {...getPagingProps(query)}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.xs, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
