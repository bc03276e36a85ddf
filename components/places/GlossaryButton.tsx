import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/config/theme';
import type { Schemas } from '@/types/api';
import { partitionTerms, type GlossaryTerm } from '@/utils/glossary';
import { INSCRIPTION_LANGUAGE } from '@/utils/placeSpeech';

function TermList({ title, terms }: { title: string; terms: GlossaryTerm[] }) {
  const { t } = useTranslation();
  if (terms.length === 0) return null;
  return (
    <Section title={title}>
      {terms.map((term) => (
        <View key={term} style={styles.entry}>
          <AppText variant="rowTitle" accessibilityLanguage={INSCRIPTION_LANGUAGE}>
            {t(`glossary.terms.${term}.term`)}
          </AppText>
          <AppText color="textSecondary">{t(`glossary.terms.${term}.meaning`)}</AppText>
        </View>
      ))}
    </Section>
  );
}

/** Opens the glossary, which starts with the terms that occur on the place's page. */
export function GlossaryButton({ place }: { place: Schemas['PlaceContent'] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { usedTerms, otherTerms } = partitionTerms(place);
  const hasRecordText = Boolean(place.inscription ?? place.person?.fate);
  return (
    <>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        <AppText variant="secondaryStrong" style={styles.label}>
          {t(hasRecordText ? 'glossary.title' : 'glossary.stolperstein.title')}
        </AppText>
      </Touchable>
      <Sheet isVisible={isOpen} title={t('glossary.title')} onClose={() => setIsOpen(false)}>
        <Card>
          <AppText role="heading" variant="rowTitle">
            {t('glossary.stolperstein.title')}
          </AppText>
          <AppText color="textSecondary">{t('glossary.stolperstein.meaning')}</AppText>
        </Card>
        <TermList title={t('glossary.usedTerms')} terms={usedTerms} />
        <TermList title={t('glossary.otherTerms')} terms={otherTerms} />
        <AppText variant="secondary">{t('glossary.sources')}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', justifyContent: 'center', maxWidth: '100%' },
  label: { textDecorationLine: 'underline' },
  entry: { gap: 2, marginBottom: SPACING.xs },
});
