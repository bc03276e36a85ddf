import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import type { TourSummary } from '@/types/api';
import type { Coordinate } from '@/types/geo';
import { calculateDistanceM } from '@/utils/geometry';
import { joinLabels } from '@/utils/joinLabels';

import { TourCard } from './TourCard';

interface TourSectionProps {
  title: string;
  tours: TourSummary[];
  /** The visitor's position, which sorts the tours by the distance to their starts. */
  origin?: Coordinate | null;
}

export function TourSection({ title, tours, origin }: TourSectionProps) {
  const { t } = useTranslation();
  if (tours.length === 0) return null;
  const cards = tours
    .map((tour) => ({
      tour,
      startDistanceM:
        origin && tour.startPosition ? calculateDistanceM(origin, tour.startPosition) : undefined,
    }))
    .sort(
      (first, second) =>
        (first.startDistanceM ?? Number.MAX_VALUE) - (second.startDistanceM ?? Number.MAX_VALUE),
    );
  const isSorted = cards[1]?.startDistanceM !== undefined;
  return (
    <Section title={joinLabels(title, isSorted ? t('tours.nearestFirst') : null)}>
      {cards.map((card) => (
        <TourCard key={card.tour.id} {...card} />
      ))}
    </Section>
  );
}
