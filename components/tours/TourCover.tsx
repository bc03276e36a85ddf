import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RemoteImage } from '@/components/ui/RemoteImage';
import { TintedBackdrop } from '@/components/ui/TintedBackdrop';
import { OVERLAY_COLORS, SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useTopic } from '@/hooks/content/useTopics';
import type { TourSummary } from '@/types/api';
import { applyOpacity } from '@/utils/color';

const SCRIM_COLORS = [applyOpacity(OVERLAY_COLORS.scrim, 0), OVERLAY_COLORS.scrim] as const;

export function TourCover({ tour }: { tour: TourSummary }) {
  const { colors } = useTheme();
  const topic = useTopic(tour.topicId);
  return (
    <View aria-hidden style={styles.cover}>
      <TintedBackdrop color={topic?.color ?? colors.accentFill} />
      {tour.coverUrl ? (
        <RemoteImage url={tour.coverUrl} fallback={null} style={StyleSheet.absoluteFill} />
      ) : null}
      <LinearGradient colors={SCRIM_COLORS} locations={[0.35, 1]} style={StyleSheet.absoluteFill} />
      <AppText variant="heading" maxFontSizeMultiplier={1.2} style={styles.year}>
        {tour.year}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: '34%', justifyContent: 'flex-end', padding: SPACING.md },
  year: { color: OVERLAY_COLORS.text },
});
