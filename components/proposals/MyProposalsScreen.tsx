import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { UnsentDraftList } from '@/components/placeEditing/UnsentDraftList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyList } from '@/components/ui/EmptyList';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackScreen } from '@/components/ui/StackScreen';
import { useHasPlaceDraft } from '@/hooks/placeEditing/usePlaceDraft';
import { useClosedProposalDrafts } from '@/hooks/proposals/useClosedProposalDrafts';
import { useOwnProposals, useSeenDecisionReport } from '@/hooks/proposals/useProposals';
import { useSentDraftRemoval } from '@/hooks/proposals/useSentDraftRemoval';
import { useContentStyle } from '@/hooks/ui/useContentStyle';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ClosedDraftCard } from './ClosedDraftCard';
import { ProposalCard } from './ProposalCard';

export function MyProposalsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const contentStyle = useContentStyle({ hasFooter: true });
  const query = useOwnProposals();
  const refreshProps = usePullToRefresh(query.refetch);
  const hasDraft = useHasPlaceDraft('proposal', null);
  const closedDrafts = useClosedProposalDrafts(query.data);
  useSeenDecisionReport(query.data);
  useSentDraftRemoval(query.data);

  const footer = (
    <ActionBar>
      <Button
        icon={hasDraft ? 'create-outline' : 'add'}
        label={t(hasDraft ? 'proposals.continueDraft' : 'proposals.create')}
        onPress={() => router.push('/proposals/new')}
        style={{ flexGrow: 1 }}
      />
    </ActionBar>
  );
  return (
    <StackScreen
      title={t('proposals.title')}
      fallbackHref="/account"
      footer={footer}
      isScrollable={false}
    >
      <QueryView
        query={query}
        shape="rows"
        renderFrame={(state) => (
          <ScrollContent hasFooter>
            {query.isError && <UnsentDraftList mode="proposal" />}
            {state}
          </ScrollContent>
        )}
      >
        {(proposals) => (
          <FlashList
            data={proposals}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ProposalCard proposal={item} />}
            ListHeaderComponent={
              <>
                {closedDrafts.map((draft) => (
                  <ClosedDraftCard
                    key={draft.base.placeId}
                    draft={draft}
                    isWithdrawn={!proposals.some(({ id }) => id === draft.base.placeId)}
                  />
                ))}
              </>
            }
            ListEmptyComponent={
              closedDrafts.length > 0 ? null : (
                <EmptyList
                  icon="create-outline"
                  title={t('proposals.emptyTitle')}
                  message={t('proposals.emptyMessage')}
                />
              )
            }
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={contentStyle}
            {...refreshProps}
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
