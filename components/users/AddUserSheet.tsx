import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField, type EmailForm } from '@/components/auth/EmailField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRoleChange } from '@/hooks/users/useUsers';
import { GRANTABLE_ROLES, type GrantableRole } from '@/utils/roles';

export function AddUserSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const roleChange = useRoleChange();
  const [role, setRole] = useState<GrantableRole>('contributor');
  const { control, handleSubmit } = useForm<EmailForm>({ defaultValues: { email: '' } });
  const grantRole = handleSubmit(({ email }) =>
    roleChange.mutate({ email: email.trim(), role, isGranted: true }, { onSuccess: onClose }),
  );

  return (
    <ConfirmSheet
      isVisible
      title={t('users.add')}
      confirmLabel={t('users.grant')}
      isLoading={roleChange.isPending}
      error={roleChange.error && getErrorMessage(roleChange.error)}
      onConfirm={grantRole}
      onClose={onClose}
    >
      <EmailField control={control} hint={t('users.addHint')} autoComplete="off" autoFocus />
      <Field label={t('users.role')} hint={t(`users.roleDescriptions.${role}`)}>
        <SegmentedControl
          label={t('users.role')}
          options={GRANTABLE_ROLES.map((value) => ({ value, label: t(`auth.roles.${value}`) }))}
          value={role}
          onChange={setRole}
        />
      </Field>
    </ConfirmSheet>
  );
}
