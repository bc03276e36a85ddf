import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDownloadSummary } from '@/components/downloads/useDownloadSummary';
import { MyProposalsRow } from '@/components/proposals/MyProposalsRow';
import { MyToursRow } from '@/components/tourEditor/MyToursRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSession } from '@/hooks/account/useSession';

export function YoursSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasRole } = useSession();
  const downloadSummary = useDownloadSummary();
  return (
    <ListSection title={t('auth.sections.yours')}>
      <MyToursRow />
      {hasRole('contributor') && <MyProposalsRow />}
      <ListRow
        icon="download-outline"
        title={t('downloads.title')}
        subtitle={downloadSummary}
        onPress={() => router.push('/downloads')}
      />
    </ListSection>
  );
}
