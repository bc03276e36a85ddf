import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreference, useSetPreferences } from '@/hooks/usePreferences';

interface PreferenceSwitchProps {
  name: 'isEasyLanguagePreferred' | 'isAutoplayEnabled' | 'avoidStairs' | 'hasMapConsent';
  icon: IconName;
}

export function PreferenceSwitch({ name, icon }: PreferenceSwitchProps) {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  return (
    <SwitchRow
      icon={icon}
      title={t(`account.switches.${name}.title`)}
      subtitle={t(`account.switches.${name}.description`)}
      value={usePreference(name)}
      onChange={(value) => setPreferences({ [name]: value })}
    />
  );
}
