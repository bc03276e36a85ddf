import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { OptionRow } from '@/components/ui/OptionRow';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';
import { LANGUAGES } from '@/types/language';

import { EasyLanguageSheet } from './EasyLanguageSheet';
import { PreferenceSwitch } from './PreferenceSwitch';

const THEMES = ['system', 'light', 'dark'] as const;

function EasyLanguageIntroductionRow() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="help-circle-outline"
        title={t('account.easyLanguageIntroduction')}
        onPress={() => setIsOpen(true)}
      />
      <EasyLanguageSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function SettingsSection() {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  return (
    <ListSection title={t('account.settings')}>
      <OptionRow
        icon="language-outline"
        label={t('account.language')}
        options={[
          { value: 'system' as const, label: t('account.systemLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: t(`common.languageNames.${value}`) })),
        ]}
        value={usePreference('language')}
        onChange={(language) => setPreferences({ language })}
      />
      <OptionRow
        icon="contrast-outline"
        label={t('account.appearance')}
        options={THEMES.map((value) => ({ value, label: t(`account.themes.${value}`) }))}
        value={usePreference('theme')}
        onChange={(theme) => setPreferences({ theme })}
      />
      <PreferenceSwitch name="isEasyLanguagePreferred" icon="book-outline" />
      <EasyLanguageIntroductionRow />
      <PreferenceSwitch name="isAutoplayEnabled" icon="play-circle-outline" />
      <PreferenceSwitch name="avoidStairs" icon="walk-outline" />
      <PreferenceSwitch name="hasMapConsent" icon="map-outline" />
    </ListSection>
  );
}
