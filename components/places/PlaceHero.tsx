import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { usePlaceHeading } from '@/hooks/usePlaceHeading';
import type { Schemas } from '@/types/api';
import { joinLabels } from '@/utils/joinLabels';

/** `children` is the gallery. Without it the hero is typographic, in the topic's colour. */
export function PlaceHero({
  place,
  children,
}: PropsWithChildren<{ place: Schemas['PlaceContent'] }>) {
  const { colors } = useTheme();
  const { topic, categoryName } = useCategoryLookup()(place);
  const { period, ...heading } = usePlaceHeading(place);
  const tintColor = topic?.color ?? colors.inputBorder;

  if (children) return <Hero {...heading}>{children}</Hero>;
  const hasLead = !place.person && (period !== null || place.isSensitive);
  if (!hasLead) return <Hero {...heading} tintColor={tintColor} style={styles.plainHero} />;
  const lead = (
    <View style={styles.lead}>
      {period ? (
        <AppText variant="display" style={styles.period}>
          {period}
        </AppText>
      ) : (
        <View style={styles.ring}>
          <Icon name="leaf-outline" size={26} color="remembrance" />
        </View>
      )}
      <View style={styles.rule} />
    </View>
  );
  return (
    <Hero
      overline={joinLabels(topic?.shortTitle, categoryName)}
      title={place.title}
      tintColor={tintColor}
      lead={lead}
      style={styles.typographicHero}
    />
  );
}

const styles = StyleSheet.create({
  plainHero: { minHeight: 260 },
  typographicHero: { minHeight: 340 },
  lead: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.lg },
  period: { color: OVERLAY_COLORS.text },
  ring: {
    padding: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: OVERLAY_COLORS.frame,
  },
  rule: { flex: 1, height: 1, backgroundColor: OVERLAY_COLORS.frame },
});
