import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useSession, useSignInAction } from '@/hooks/account/useSession';
import { useUserRefresh } from '@/hooks/account/useUserRefresh';

import { ProfileCard } from './ProfileCard';

export function ProfileSection() {
  const { t } = useTranslation();
  const { user, isExpired } = useSession();
  const signInAction = useSignInAction();
  useUserRefresh();

  if (!user) {
    return (
      <Card>
        <AppText role="heading" variant="cardTitle">
          {t('auth.invitation.title')}
        </AppText>
        <AppText color="textSecondary">{t('auth.invitation.message')}</AppText>
        <Button {...signInAction} />
      </Card>
    );
  }
  return (
    <>
      <ProfileCard user={user} />
      {isExpired && (
        <Notice
          tone="warning"
          title={t('auth.expired.title')}
          message={t('auth.expired.message')}
          action={signInAction}
        />
      )}
      {user.isPublishingBarred && <Notice tone="warning" message={t('auth.profile.banned')} />}
    </>
  );
}
