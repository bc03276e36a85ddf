import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { TourRun } from './useTourRun';

/** Tells a screen reader about the most recently visited stop. */
export function useArrivalAnnouncement({ tour, progress }: TourRun): void {
  const { t } = useTranslation();
  const index = tour.stops.findIndex((stop) => stop.id === progress.visitedStopIds.at(-1));
  const title = tour.stops[index]?.place.title;
  useAnnouncement(title && t('tourRun.arrived', { number: index + 1, title }));
}
