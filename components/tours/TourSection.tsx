import { Section } from '@/components/ui/Section';
import type { TourSummary } from '@/types/api';

import { TourCard } from './TourCard';

export function TourSection({ title, tours }: { title: string; tours: TourSummary[] }) {
  if (tours.length === 0) return null;
  return (
    <Section title={title}>
      {tours.map((tour) => (
        <TourCard key={tour.id} tour={tour} />
      ))}
    </Section>
  );
}
