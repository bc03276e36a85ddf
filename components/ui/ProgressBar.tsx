import { View } from 'react-native';

import { RADIUS } from '@/config/theme';
import { createThemedStyles } from '@/context/ThemeContext';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  fill: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.accentFill },
}));
