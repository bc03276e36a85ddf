import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { OVERLAY_COLORS, RADIUS, SPACING } from '@/config/theme';
import { useTheme } from '@/context/ThemeContext';
import { useCategoryLookup } from '@/hooks/content/useTopics';
import { useFormatters } from '@/hooks/useFormatters';
import type { Schemas } from '@/types/api';
import { formatLifeDates, splitBirthName } from '@/utils/formatPerson';
import { joinLabels } from '@/utils/joinLabels';

/** `children` is the gallery. Without it the hero is typographic, in the topic's colour. */
export function PlaceHero({
  place,
  children,
}: PropsWithChildren<{ place: Schemas['PlaceContent'] }>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPeriod } = useFormatters();
  const { topic, categoryName } = useCategoryLookup()(place);
  const tintColor = topic?.color ?? colors.inputBorder;

  if (place.person) {
    const { name, birthName } = splitBirthName(place.title, place.person.birthName);
    const birthNameLabel = birthName && t('people.birthName', { name: birthName });
    return (
      <Hero
        overline={joinLabels(topic?.shortTitle, categoryName)}
        title={name}
        subtitle={[birthNameLabel, formatLifeDates(t, place.person)].filter(Boolean).join('\n')}
        tintColor={tintColor}
        style={!children && styles.personHero}
      >
        {children}
      </Hero>
    );
  }

  // A site of remembrance may bear a name, beside which a period reads as life dates.
  const period = place.isSensitive ? null : formatPeriod(place.periodStart, place.periodEnd);

  if (children) {
    return (
      <Hero overline={joinLabels(period ?? topic?.shortTitle, categoryName)} title={place.title}>
        {children}
      </Hero>
    );
  }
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
  personHero: { minHeight: 260 },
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
