import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDisplayNameUpdate } from '@/hooks/account/useAccountMutations';
import { useCity } from '@/hooks/content/useCity';
import { useErrorMessage } from '@/hooks/useErrorMessage';

interface DisplayNameSheetProps {
  initialName: string;
  onClose: () => void;
}

export function DisplayNameSheet({ initialName, onClose }: DisplayNameSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const update = useDisplayNameUpdate();
  const limit = useCity().data?.limits.displayNameMaxLength ?? Infinity;
  const { control, handleSubmit } = useForm({ defaultValues: { name: initialName } });
  const saveName = handleSubmit(({ name }) => update.mutate(name, { onSuccess: onClose }));

  return (
    <ConfirmSheet
      isVisible
      title={t('auth.profile.editName')}
      confirmLabel={t('common.save')}
      isLoading={update.isPending}
      error={update.error && getErrorMessage(update.error)}
      onConfirm={saveName}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        hint={t('auth.profile.nameHint')}
        rules={{ maxLength: { value: limit, message: t('auth.profile.nameTooLong', { limit }) } }}
        characterLimit={limit}
        autoComplete="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={saveName}
      />
    </ConfirmSheet>
  );
}
