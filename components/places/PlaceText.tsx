import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { ProseText } from '@/components/ui/ProseText';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/config/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { Schemas } from '@/types/api';
import { getPlaceText } from '@/utils/getPlaceText';
import { hasGlossary } from '@/utils/glossary';

import { GlossaryButton } from './GlossaryButton';
import { Inscription } from './Inscription';

function Fate({ person: { fate, fateLanguage } }: { person: Schemas['Person'] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!fate) return null;
  const isUntranslated = fateLanguage !== null && fateLanguage !== language;
  return (
    <Section title={t(isUntranslated ? `people.fateIn.${fateLanguage}` : 'people.fate')}>
      <ProseText text={fate} language={fateLanguage ?? undefined} />
    </Section>
  );
}

/** A person's inscription, fate and text, or a site's text and inscription. */
export function PlaceText({ place }: { place: Schemas['PlaceContent'] }) {
  const { t } = useTranslation();
  const text = getPlaceText(place);
  const prose = text ? <ProseText text={text} language={place.contentLanguage} /> : null;
  const glossaryButton = hasGlossary(place) && <GlossaryButton place={place} />;
  const inscription = place.inscription ? (
    <View style={styles.withButton}>
      <Inscription text={place.inscription} />
      <View style={styles.caption}>
        <AppText variant="secondary" style={styles.captionText}>
          {t('people.inscription')}
        </AppText>
        {glossaryButton}
      </View>
    </View>
  ) : null;

  if (!place.person) {
    return (
      <>
        {prose}
        {inscription}
      </>
    );
  }
  return (
    <>
      {inscription}
      <Fate person={place.person} />
      {place.person.fate && prose ? <Divider /> : null}
      {prose}
      {!inscription && glossaryButton && (
        <View style={styles.standaloneButton}>{glossaryButton}</View>
      )}
    </>
  );
}

// The negative margins offset the empty part of the button's touch target.
const styles = StyleSheet.create({
  withButton: { marginBottom: -SPACING.md },
  standaloneButton: { marginTop: -SPACING.xl, marginBottom: -SPACING.md },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
  },
  captionText: { paddingVertical: SPACING.sm },
});
