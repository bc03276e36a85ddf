import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconLabel } from '@/components/ui/IconLabel';
import type { Schemas } from '@/types/api';

export function ReportedTourHeading({ tour }: { tour: Schemas['ReportedTour'] }) {
  const { t } = useTranslation();
  return (
    <>
      <AppText role="heading" variant="cardTitle">
        {tour.title}
      </AppText>
      {tour.ownerName ? (
        <AppText variant="secondary">{t('tourReports.owner', { name: tour.ownerName })}</AppText>
      ) : null}
      {tour.isOwnerBarred && (
        <IconLabel icon="ban-outline" color="danger" label={t('tourReports.ownerBanned')} />
      )}
    </>
  );
}
