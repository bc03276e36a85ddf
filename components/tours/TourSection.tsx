import { StyleSheet, View } from 'react-native';

import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import type { TourSummary } from '@/types/api';

import { TourCard } from './TourCard';

export function TourSection({ title, tours }: { title: string; tours: TourSummary[] }) {
  if (tours.length === 0) return null;
  return (
    <View style={styles.section}>
      <Overline role="heading">{title}</Overline>
      {tours.map((tour) => (
        <TourCard key={tour.id} tour={tour} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
