import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useProposalWithdrawal } from '@/hooks/proposals/useProposals';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { hasErrorCode } from '@/services/api/ApiError';

export function WithdrawButton({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack('/proposals');
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useProposalWithdrawal(placeId);
  const [isConfirming, setIsConfirming] = useState(false);
  const errorMessage = hasErrorCode(error, 'already_reviewed')
    ? t('placeEditing.errors.alreadyApproved')
    : error && getErrorMessage(error);

  function leaveScreen(): void {
    setIsConfirming(false);
    goBack();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('proposals.withdraw.button')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title={t('proposals.withdraw.title')}
        message={t('proposals.withdraw.message')}
        confirmLabel={t('proposals.withdraw.confirm')}
        isLoading={isPending}
        error={errorMessage}
        onConfirm={() => mutate(undefined, { onSuccess: leaveScreen })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
