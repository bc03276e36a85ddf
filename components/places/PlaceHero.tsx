import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { TintedBackdrop } from '@/components/ui/TintedBackdrop';
import { OVERLAY_COLORS, SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useCategoryLookup } from '@/hooks/content/useCategoryLookup';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/types/api';
import { applyOpacity } from '@/utils/color';
import { joinLabels } from '@/utils/joinLabels';

/** `children` is the gallery. Without it the hero is typographic, in the topic's colour. */
export function PlaceHero({
  place,
  children,
}: PropsWithChildren<{ place: Schemas['PlaceContent'] }>) {
  const { colors } = useTheme();
  const { formatPeriod } = useFormatters();
  const { topic, categoryName } = useCategoryLookup()(place);
  const period = formatPeriod(place.periodStart, place.periodEnd);

  if (children) {
    return (
      <Hero overline={joinLabels(period, categoryName)} title={place.title}>
        {children}
      </Hero>
    );
  }
  return (
    <Hero
      overline={joinLabels(topic?.shortTitle, categoryName)}
      title={place.title}
      lead={
        <AppText variant="display" style={styles.period}>
          {period}
        </AppText>
      }
      style={styles.typographicHero}
    >
      <TintedBackdrop color={topic?.color ?? colors.inputBorder} />
      <View style={styles.watermark}>
        <Icon
          name={place.isSensitive ? 'leaf-outline' : `${topic?.icon ?? 'location'}-outline`}
          size={176}
          tintColor={applyOpacity(OVERLAY_COLORS.text, 0.09)}
        />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  typographicHero: { minHeight: 340 },
  period: { color: applyOpacity(OVERLAY_COLORS.text, 0.72), marginBottom: SPACING.sm },
  watermark: { position: 'absolute', top: 64, right: SPACING.xxl },
});
