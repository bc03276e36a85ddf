import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { EmptyList } from '@/components/ui/EmptyList';
import { getPagingProps } from '@/components/ui/getPagingProps';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useChanges } from '@/hooks/changes/useChanges';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useUsers } from '@/hooks/users/useUsers';

import { ChangeRow } from './ChangeRow';

export function ChangeHistoryScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const query = useChanges();
  const users = useUsers({ includeFormer: true }).data ?? [];

  return (
    <StackScreen title={t('changes.title')} fallbackHref="/account" isScrollable={false}>
      <QueryView
        query={query}
        shape="rows"
        renderFrame={(state) => <ScrollContent>{state}</ScrollContent>}
      >
        {(changes) => (
          <FlashList
            // No row is focusable, so a keyboard needs the list itself to scroll.
            tabIndex={0}
            data={changes}
            keyExtractor={({ id }) => String(id)}
            renderItem={({ item }) => <ChangeRow change={item} users={users} />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyList
                icon="time-outline"
                title={t('changes.emptyTitle')}
                message={t('changes.emptyMessage')}
              />
            }
            // By default, FlashList inserts new first rows above the viewport.
            maintainVisibleContentPosition={{ disabled: true }}
            {...getPagingProps(query)}
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
