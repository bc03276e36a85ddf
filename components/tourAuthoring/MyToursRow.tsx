import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/account/useSession';
import { useAuthoredTourList } from '@/hooks/tourAuthoring/useAuthoredTourList';
import { useTourSync } from '@/hooks/tourAuthoring/useTourWorkspace';

function Row({ tourCount = 0 }: { tourCount?: number }) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="footsteps-outline"
      title={t('tourAuthoring.list.title.own')}
      value={tourCount > 0 ? String(tourCount) : undefined}
      onPress={() => router.push('/my-tours')}
    />
  );
}

function RowWithCount() {
  useTourSync('own');
  return <Row tourCount={useAuthoredTourList('own').length} />;
}

export function MyToursRow() {
  return useSession().user ? <RowWithCount /> : <Row />;
}
