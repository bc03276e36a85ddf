import { useTranslation } from 'react-i18next';

import type { TourSummary } from '@/types/api';

export function useTourKindLabel(tour: TourSummary): string {
  const { t } = useTranslation();
  if (!tour.curated) return t('tours.educatorTour');
  return tour.audioDurationSec > 0 ? t('tours.audioTour') : t('tours.curatedTour');
}
