import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useReportedTours } from '@/hooks/tourReports/useTourReports';
import type { Schemas } from '@/types/api';

import { ReportedTourCard } from './ReportedTourCard';
import { TakenDownTourCard } from './TakenDownTourCard';

function ReportSections({ tours }: { tours: Schemas['ReportedTour'][] }) {
  const { t } = useTranslation();
  const openTours = tours.filter((tour) => !tour.takedownReason);
  const takenDownTours = tours.filter((tour) => tour.takedownReason);

  if (tours.length === 0) {
    return (
      <StatusView
        icon="flag-outline"
        title={t('tourReports.emptyTitle')}
        message={t('tourReports.emptyMessage')}
      />
    );
  }
  return (
    <>
      {openTours.length > 0 && (
        <Section title={t('tourReports.openHeading')}>
          {openTours.map((tour) => (
            <ReportedTourCard key={tour.id} tour={tour} />
          ))}
        </Section>
      )}
      {takenDownTours.length > 0 && (
        <Section title={t('tourReports.takenDownHeading')}>
          {takenDownTours.map((tour) => (
            <TakenDownTourCard key={tour.id} tour={tour} />
          ))}
        </Section>
      )}
    </>
  );
}

export function ReportsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('tourReports.title')} fallbackHref="/account">
      <QueryView query={useReportedTours()} shape="cards">
        {(tours) => <ReportSections tours={tours} />}
      </QueryView>
    </StackScreen>
  );
}
