import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSession } from '@/hooks/account/useSession';

import { MyToursRow } from './MyToursRow';

/** Links the Tours tab to tour authoring, whose layout asks a visitor to sign in. */
export function CreateTourCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <ListSection>
      <ListRow
        icon="add-circle-outline"
        title={t('tourAuthoring.list.create')}
        subtitle={t('tourAuthoring.list.invitation')}
        onPress={() => router.push('/my-tours/new')}
      />
      {user && <MyToursRow />}
    </ListSection>
  );
}
