import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { toast } from 'sonner-native';

import { FormFooter } from '@/components/forms/FormFooter';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { SORTABLE_LIST_PROPS } from '@/components/ui/sortableListProps';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { SPACING } from '@/config/theme';
import { useAdminTopics, useTopicReorder } from '@/hooks/admin/useAdminTopics';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { AdminTopic } from '@/types/admin';
import { moveItem } from '@/utils/moveItem';

import { TopicOrderCard } from './TopicOrderCard';

export function TopicListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentStyle = useContentStyle({ hasFooter: true });
  const reorder = useTopicReorder();

  function renderTopics(topics: AdminTopic[]) {
    if (topics.length === 0) {
      return (
        <StatusView
          icon="library-outline"
          title={t('admin.topics.emptyTitle')}
          message={t('admin.topics.emptyMessage')}
        />
      );
    }

    function moveTopic(fromIndex: number, toIndex: number): void {
      if (fromIndex === toIndex) return;
      const orderedTopics = moveItem(topics, fromIndex, toIndex);
      reorder.mutate(orderedTopics, { onError: (error) => toast.error(getErrorMessage(error)) });
    }

    return (
      <>
        {topics.length > 1 && <AppText variant="secondary">{t('admin.topics.orderHint')}</AppText>}
        <Sortable.Grid
          {...SORTABLE_LIST_PROPS}
          data={topics}
          rowGap={SPACING.md}
          scrollableRef={scrollRef}
          onDragEnd={({ fromIndex, toIndex }) => moveTopic(fromIndex, toIndex)}
          renderItem={({ item, index }) => (
            <TopicOrderCard
              topic={item}
              index={index}
              itemCount={topics.length}
              onMove={moveTopic}
            />
          )}
        />
      </>
    );
  }

  const footer = (
    <FormFooter>
      <Button
        icon="add"
        label={t('admin.topics.add')}
        onPress={() => router.push('/admin/topics/new')}
      />
    </FormFooter>
  );

  return (
    <StackScreen
      title={t('admin.topics.title')}
      fallbackHref="/admin"
      isScrollable={false}
      footer={footer}
    >
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[{ flexGrow: 1, gap: SPACING.lg }, contentStyle]}
      >
        <QueryView query={useAdminTopics()} shape="rows">
          {renderTopics}
        </QueryView>
      </Animated.ScrollView>
    </StackScreen>
  );
}
