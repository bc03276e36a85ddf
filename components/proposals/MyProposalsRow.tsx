import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useClosedProposalDrafts } from '@/hooks/proposals/useClosedProposalDrafts';
import { useOwnProposals } from '@/hooks/proposals/useProposals';
import { joinLabels } from '@/utils/joinLabels';

const DECISIONS = ['published', 'rejected'] as const;

export function MyProposalsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const proposals = useOwnProposals().data;
  const pendingCount = proposals?.filter(({ status }) => status === 'pending').length;
  const hasClosedDraft = useClosedProposalDrafts(proposals).length > 0;
  const decisionLabels = DECISIONS.map((status) => {
    const count = proposals?.filter((item) => item.isDecisionNew && item.status === status).length;
    return count ? t(`proposals.newDecisions.${status}`, { count }) : null;
  });
  return (
    <ListRow
      icon="create-outline"
      title={t('proposals.title')}
      subtitle={joinLabels(
        ...decisionLabels,
        hasClosedDraft ? t('proposals.closedDraft.title') : null,
      )}
      value={pendingCount ? t('proposals.pendingCount', { pendingCount }) : undefined}
      onPress={() => router.push('/proposals')}
    />
  );
}
