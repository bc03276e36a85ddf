import { View } from 'react-native';

import { SPACING } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';
import type { TourRunView } from '@/hooks/tourRun/useTourRun';
import { isStopVisited } from '@/utils/tourRun/tourProgress';

/** One segment per stop. The stop card says the same in words. */
export function StopProgressBar({ run: { tour, progress } }: { run: TourRunView }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {tour.stops.map((stop) => (
        <View
          key={stop.id}
          style={[styles.segment, isStopVisited(progress, stop) && styles.visited]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.divider },
  visited: { backgroundColor: colors.accentFill },
}));
