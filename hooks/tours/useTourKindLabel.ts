import { useTranslation } from 'react-i18next';

import type { TourSummary } from '@/types/api';
import { isWalkId } from '@/utils/walks/walkId';

export function useTourKindLabel(tour: TourSummary): string {
  const { t } = useTranslation();
  if (isWalkId(tour.id)) return t('walks.yourWalk');
  if (!tour.curated) return t('tours.educatorTour');
  return tour.audioDurationSec > 0 ? t('tours.audioTour') : t('tours.curatedTour');
}
