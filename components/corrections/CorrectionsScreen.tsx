import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyList } from '@/components/ui/EmptyList';
import { getPagingProps } from '@/components/ui/getPagingProps';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useCorrectionDeletion, useCorrections } from '@/hooks/corrections/useCorrections';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { CorrectionCard } from './CorrectionCard';

export function CorrectionsScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const contentStyle = useContentStyle();
  const query = useCorrections();
  const refreshProps = usePullToRefresh(query.refetch);
  const deletion = useCorrectionDeletion();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function closeSheet(): void {
    setSelectedId(null);
    deletion.reset();
  }

  return (
    <StackScreen title={t('corrections.title')} fallbackHref="/admin" isScrollable={false}>
      <QueryView
        query={query}
        shape="cards"
        renderFrame={(state) => <ScrollContent>{state}</ScrollContent>}
      >
        {(corrections) => (
          <FlashList
            data={corrections}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <CorrectionCard correction={item} onDone={() => setSelectedId(item.id)} />
            )}
            ListEmptyComponent={
              <EmptyList
                icon="chatbox-ellipses-outline"
                title={t('corrections.emptyTitle')}
                message={t('corrections.emptyMessage')}
              />
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
            {...getPagingProps(query)}
            {...refreshProps}
          />
        )}
      </QueryView>
      <ConfirmSheet
        isVisible={selectedId !== null}
        title={t('corrections.done.title')}
        message={t('corrections.done.message')}
        confirmLabel={t('corrections.done.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => selectedId && deletion.mutate(selectedId, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </StackScreen>
  );
}
