import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useOwnProposals } from '@/hooks/placeEditing/useProposals';

export function MyProposalsRow() {
  const { t } = useTranslation();
  const router = useRouter();
  const pendingCount = useOwnProposals().data?.filter(({ status }) => status === 'pending').length;
  return (
    <ListRow
      icon="create-outline"
      title={t('proposals.title')}
      value={pendingCount ? t('proposals.pendingCount', { pendingCount }) : undefined}
      onPress={() => router.push('/proposals')}
    />
  );
}
