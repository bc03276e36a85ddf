import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/config/theme';
import { useGuidance } from '@/hooks/navigation/useNavigationSession';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { MeasuredRoute } from '@/utils/navigation/measuredRoute';

import { ManeuverIcon } from './ManeuverIcon';

/** The steps that are still ahead. */
export function StepList({ route }: { route: MeasuredRoute }) {
  const { formatDistance } = useFormatters();
  const { stepIndex } = useGuidance(route);
  const hasLargeText = useHasLargeText();
  return (
    <View role="list" style={styles.list}>
      {route.steps.slice(stepIndex).map((step, offset) => (
        <View key={stepIndex + offset} accessible role="listitem" style={styles.row}>
          <ManeuverIcon maneuver={step.maneuver} size={24} color="accentText" />
          <View style={[styles.expanded, !hasLargeText && styles.row]}>
            <AppText style={!hasLargeText && styles.expanded}>{step.instruction}</AppText>
            {step.distanceM > 0 && (
              <AppText variant="secondary">{formatDistance(step.distanceM)}</AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  expanded: { flex: 1 },
});
