import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ReviewQueueRow } from '@/components/review/ReviewQueueRow';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSession } from '@/hooks/account/useSession';

export function MuseumSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { hasRole } = useSession();
  if (!hasRole('editor')) return null;
  return (
    <ListSection title={t('auth.sections.museum')}>
      <ReviewQueueRow />
      <ListRow
        icon="albums-outline"
        title={t('admin.title')}
        subtitle={t('admin.subtitle')}
        onPress={() => router.push('/admin')}
      />
    </ListSection>
  );
}
