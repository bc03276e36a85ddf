import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/TabScreen';
import { useSession } from '@/hooks/account/useSession';

import { AboutSection } from './AboutSection';
import { AccountActionsSection } from './AccountActionsSection';
import { MuseumSection } from './MuseumSection';
import { ProfileSection } from './ProfileSection';
import { SettingsSection } from './SettingsSection';
import { UserContentSection } from './UserContentSection';

export function AccountScreen() {
  const { t } = useTranslation();
  const { isSignedIn, hasRole } = useSession();
  return (
    <TabScreen
      overline={t(isSignedIn ? 'auth.signedIn' : 'account.overline')}
      title={t('common.tabs.account')}
    >
      <ProfileSection />
      <UserContentSection />
      {hasRole('editor') && <MuseumSection />}
      <SettingsSection />
      <AccountActionsSection />
      <AboutSection />
    </TabScreen>
  );
}
