import { Image } from 'expo-image';
import { useIsFocused, useRouter } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EasyLanguageSheet } from '@/components/account/EasyLanguageSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { APP_NAME } from '@/config/appName';
import { SCREEN_PADDING, SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useSetPreferences } from '@/hooks/usePreferences';
import { joinLabels } from '@/utils/joinLabels';
import { getOtherLanguage } from '@/utils/resolveLanguage';

/** Enlarged, the two chips above the title take a line each. */
const STACKED_CHIPS_HEIGHT = 136;

const POINTS = [
  { key: 'explore', icon: 'headset-outline' },
  { key: 'location', icon: 'navigate-outline' },
  { key: 'map', icon: 'map-outline' },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const isFocused = useIsFocused();
  const setPreferences = useSetPreferences();
  const { data: city } = useCity();
  const otherLanguage = getOtherLanguage(useLanguage());
  const [isEasyLanguageOpen, setIsEasyLanguageOpen] = useState(false);

  return (
    <Screen isFullBleed>
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <Hero
          overline={joinLabels(APP_NAME, city?.name)}
          title={t('welcome.title')}
          style={[styles.hero, hasLargeText && { paddingTop: insets.top + STACKED_CHIPS_HEIGHT }]}
        >
          <Image
            source={require('@/assets/images/welcome.jpg')}
            accessibilityLabel=""
            contentPosition={{ top: '30%' }}
            style={StyleSheet.absoluteFill}
          />
        </Hero>
        <View style={[styles.language, { top: insets.top + SPACING.sm }]}>
          <Chip
            icon="language-outline"
            label={t(`common.languageNames.${otherLanguage}`)}
            onPress={() => setPreferences({ language: otherLanguage })}
          />
          <Chip
            icon="book-outline"
            label={t('places.easyLanguage.easy')}
            onPress={() => setIsEasyLanguageOpen(true)}
          />
        </View>
        <View style={styles.page}>
          {POINTS.map(({ key, icon }) => (
            <View key={key} style={styles.point}>
              <Icon name={icon} size={22} color="accentText" />
              <View style={styles.pointTexts}>
                <AppText variant="label">{t(`welcome.points.${key}.title`)}</AppText>
                <AppText variant="secondary">{t(`welcome.points.${key}.text`)}</AppText>
              </View>
            </View>
          ))}
          <View style={styles.actions}>
            <Button
              label={t('welcome.continueWithMap')}
              onPress={() => setPreferences({ hasSeenWelcome: true, hasMapConsent: true })}
            />
            <Button
              variant="secondary"
              label={t('welcome.continueWithoutMap')}
              onPress={() => setPreferences({ hasSeenWelcome: true, hasMapConsent: false })}
            />
            <View style={styles.links}>
              {(['privacy', 'imprint'] as const).map((name) => (
                <Button
                  key={name}
                  role="link"
                  variant="text"
                  label={t(`legal.titles.${name}`)}
                  onPress={() => router.push(`/legal/${name}`)}
                />
              ))}
            </View>
          </View>
        </View>
      </ScrollView>
      <EasyLanguageSheet
        isVisible={isEasyLanguageOpen}
        onClose={() => setIsEasyLanguageOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 280 },
  language: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
  page: { gap: SPACING.lg, paddingHorizontal: SCREEN_PADDING },
  point: { flexDirection: 'row', gap: SPACING.md },
  pointTexts: { flex: 1, gap: 2 },
  actions: { gap: SPACING.sm, marginTop: SPACING.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
