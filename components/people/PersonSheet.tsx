import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePublishingBarLift, useRoleChange } from '@/hooks/account/usePeople';
import { useSession } from '@/hooks/account/useSession';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/api/ApiError';
import type { User } from '@/types/account';
import { GRANTABLE_ROLES, type GrantableRole } from '@/utils/roles';

export function PersonSheet({ person, onClose }: { person: User; onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { user } = useSession();
  const roleChange = useRoleChange();
  const barLift = usePublishingBarLift();
  const [isResigning, setIsResigning] = useState(false);
  const error = roleChange.error ?? barLift.error;

  function changeRole(role: GrantableRole, isGranted: boolean) {
    setIsResigning(false);
    roleChange.mutate({ email: person.email, role, isGranted });
  }

  function toggleRole(role: GrantableRole, isGranted: boolean) {
    if (role === 'editor' && person.id === user?.id) setIsResigning(true);
    else changeRole(role, isGranted);
  }

  if (isResigning) {
    return (
      <Sheet isVisible title={t('people.resign.title')} onClose={() => setIsResigning(false)}>
        <AppText color="textSecondary">{t('people.resign.message')}</AppText>
        <Button
          variant="danger"
          label={t('people.resign.confirm')}
          onPress={() => changeRole('editor', false)}
        />
        <Button variant="text" label={t('common.cancel')} onPress={() => setIsResigning(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={person.displayName ?? person.email} onClose={onClose}>
      {person.displayName ? <AppText color="textSecondary">{person.email}</AppText> : null}
      <ListSection>
        {GRANTABLE_ROLES.map((role) => (
          <SwitchRow
            key={role}
            title={t(`auth.roles.${role}`)}
            subtitle={t(`people.roleDescriptions.${role}`)}
            value={person.roles.includes(role)}
            disabled={roleChange.isPending}
            onChange={(isGranted) => toggleRole(role, isGranted)}
          />
        ))}
      </ListSection>
      {person.isPublishingBarred && (
        <Notice
          tone="warning"
          message={t('people.barred')}
          action={{
            label: t('people.liftBar'),
            isLoading: barLift.isPending,
            onPress: () => barLift.mutate(person),
          }}
        />
      )}
      {error && (
        <FieldError
          message={
            hasErrorCode(error, 'last_editor') ? t('people.lastEditor') : getErrorMessage(error)
          }
        />
      )}
    </Sheet>
  );
}
