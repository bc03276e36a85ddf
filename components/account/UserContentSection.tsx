import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MyProposalsRow } from '@/components/proposals/MyProposalsRow';
import { MyToursRow } from '@/components/tourAuthoring/MyToursRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSession } from '@/hooks/account/useSession';
import { useAnsweredTours } from '@/hooks/answers/useAnswers';
import { useDownloadSummary } from '@/hooks/downloads/useDownloads';

export function UserContentSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasRole } = useSession();
  const downloadSummary = useDownloadSummary();
  const answeredTours = useAnsweredTours();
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
      {answeredTours.length > 0 && (
        <ListRow
          icon="create-outline"
          title={t('answers.title')}
          onPress={() => router.push('/answers')}
        />
      )}
    </ListSection>
  );
}
