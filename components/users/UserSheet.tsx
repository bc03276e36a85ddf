import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSession } from '@/hooks/account/useSession';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePublishingBanRemoval, useRoleChange } from '@/hooks/users/useUsers';
import { hasErrorCode } from '@/services/api/ApiError';
import type { User } from '@/types/account';
import { GRANTABLE_ROLES, type GrantableRole } from '@/utils/roles';

export function UserSheet({ user, onClose }: { user: User; onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { user: currentUser } = useSession();
  const roleChange = useRoleChange();
  const banRemoval = usePublishingBanRemoval();
  const [isResigning, setIsResigning] = useState(false);
  const error = roleChange.error ?? banRemoval.error;

  function changeRole(role: GrantableRole, isGranted: boolean) {
    setIsResigning(false);
    roleChange.mutate({ email: user.email, role, isGranted });
  }

  function toggleRole(role: GrantableRole, isGranted: boolean) {
    if (role === 'editor' && user.id === currentUser?.id) setIsResigning(true);
    else changeRole(role, isGranted);
  }

  if (isResigning) {
    return (
      <Sheet isVisible title={t('users.resign.title')} onClose={() => setIsResigning(false)}>
        <AppText color="textSecondary">{t('users.resign.message')}</AppText>
        <Button
          variant="danger"
          label={t('users.resign.confirm')}
          onPress={() => changeRole('editor', false)}
        />
        <Button variant="text" label={t('common.cancel')} onPress={() => setIsResigning(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={user.displayName ?? user.email} onClose={onClose}>
      {user.displayName ? <AppText color="textSecondary">{user.email}</AppText> : null}
      <ListSection>
        {GRANTABLE_ROLES.map((role) => (
          <SwitchRow
            key={role}
            title={t(`auth.roles.${role}`)}
            subtitle={t(`users.roleDescriptions.${role}`)}
            value={user.roles.includes(role)}
            disabled={roleChange.isPending}
            onChange={(isGranted) => toggleRole(role, isGranted)}
          />
        ))}
      </ListSection>
      {user.isPublishingBarred && (
        <Notice
          tone="warning"
          message={t('users.banned')}
          action={{
            label: t('users.removeBan'),
            isLoading: banRemoval.isPending,
            onPress: () => banRemoval.mutate(user),
          }}
        />
      )}
      {error && (
        <FieldError
          message={
            hasErrorCode(error, 'last_editor') ? t('users.lastEditor') : getErrorMessage(error)
          }
        />
      )}
    </Sheet>
  );
}
