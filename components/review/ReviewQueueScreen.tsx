import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyList } from '@/components/ui/EmptyList';
import { getPagingProps } from '@/components/ui/getPagingProps';
import { Overline } from '@/components/ui/Overline';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { SPACING } from '@/config/theme';
import { useReviewQueue } from '@/hooks/proposals/useProposals';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Proposal } from '@/types/placeEditing';

import { NextProposalCard } from './NextProposalCard';
import { QueuedProposalCard } from './QueuedProposalCard';

function QueueHeader({ proposal, totalCount }: { proposal?: Proposal; totalCount: number }) {
  const { t } = useTranslation();
  if (!proposal) {
    return (
      <EmptyList
        icon="checkmark-done-outline"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.header}>
      <Overline color="textSecondary">{t('review.count', { count: totalCount })}</Overline>
      <NextProposalCard key={`${proposal.id}/${proposal.submittedAt}`} proposal={proposal} />
    </View>
  );
}

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const query = useReviewQueue();
  const refreshProps = usePullToRefresh(query.refetch);
  return (
    <StackScreen title={t('review.title')} fallbackHref="/account" isScrollable={false}>
      <QueryView
        query={query}
        shape="heroes"
        renderFrame={(state) => <ScrollContent>{state}</ScrollContent>}
      >
        {({ proposals: [oldest, ...others], totalCount }) => (
          <FlashList
            data={others}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <QueuedProposalCard proposal={item} />}
            ListHeaderComponent={<QueueHeader proposal={oldest} totalCount={totalCount} />}
            // Taps in the rejection sheet pass through this list's responder.
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
            {...refreshProps}
            {...getPagingProps(query)}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm } });
