import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useClosedProposalDrafts } from '@/hooks/proposals/useClosedProposalDrafts';
import { useOwnProposals } from '@/hooks/proposals/useProposals';

export function MyProposalsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const proposals = useOwnProposals().data;
  const pendingCount = proposals?.filter(({ status }) => status === 'pending').length;
  const hasClosedDraft = useClosedProposalDrafts(proposals).length > 0;
  return (
    <ListRow
      icon="create-outline"
      title={t('proposals.title')}
      subtitle={hasClosedDraft ? t('proposals.closedDraft.title') : undefined}
      value={pendingCount ? t('proposals.pendingCount', { pendingCount }) : undefined}
      onPress={() => router.push('/proposals')}
    />
  );
}
