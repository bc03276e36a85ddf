import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { EmptyList } from '@/components/ui/EmptyList';
import { getPagingProps } from '@/components/ui/getPagingProps';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useContentStyle } from '@/components/ui/useContentStyle';
import { useChanges } from '@/hooks/account/useChanges';
import { usePeople } from '@/hooks/account/usePeople';

import { ChangeRow } from './ChangeRow';

export function ChangeHistoryScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const query = useChanges();
  const people = usePeople({ includeFormer: true }).data ?? [];

  return (
    <StackScreen title={t('people.history.title')} fallbackHref="/account" isScrollable={false}>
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
            renderItem={({ item }) => <ChangeRow change={item} people={people} />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyList
                icon="time-outline"
                title={t('people.history.emptyTitle')}
                message={t('people.history.emptyMessage')}
              />
            }
            {...getPagingProps(query)}
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
