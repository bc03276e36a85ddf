import { useTranslation } from 'react-i18next';

import { DownloadsSection } from '@/components/downloads/DownloadsSection';
import { TabScreen } from '@/components/ui/TabScreen';

import { AboutSection } from './AboutSection';
import { SettingsSection } from './SettingsSection';

export function AccountScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen overline={t('account.overline')} title={t('common.tabs.account')}>
      <DownloadsSection />
      <SettingsSection />
      <AboutSection />
    </TabScreen>
  );
}
