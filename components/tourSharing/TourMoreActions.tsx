import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/tourReports/ReportSheet';
import { TakedownSheet } from '@/components/tourReports/TakedownSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useSession } from '@/hooks/account/useSession';
import type { Tour } from '@/types/api';

import { WorksheetRow } from './WorksheetRow';

export function TourMoreActions({ tour }: { tour: Tour }) {
  const { t } = useTranslation();
  const { hasRole } = useSession();
  const [openSheet, setOpenSheet] = useState<'report' | 'takedown' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListSection>
        <WorksheetRow tour={tour} />
        <ListRow
          icon="copy-outline"
          title={t('tourAuthoring.list.useAsStartingPoint')}
          subtitle={t('tourAuthoring.list.useAsStartingPointHint')}
          onPress={() =>
            router.push({ pathname: '/my-tours/new', params: { sourceTourId: tour.id } })
          }
        />
        {!tour.curated && (
          <ListRow
            icon="flag-outline"
            title={t('tourReports.report')}
            onPress={() => setOpenSheet('report')}
          />
        )}
        {!tour.curated && hasRole('editor') && (
          <ListRow
            isDestructive
            icon="ban-outline"
            title={t('tourReports.takeDown')}
            onPress={() => setOpenSheet('takedown')}
          />
        )}
      </ListSection>
      <ReportSheet tourId={tour.id} isVisible={openSheet === 'report'} onClose={closeSheet} />
      <TakedownSheet tour={tour} isVisible={openSheet === 'takedown'} onClose={closeSheet} />
    </>
  );
}
