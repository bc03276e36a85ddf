import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useScanMutation } from '@/hooks/mapScans/useMapScans';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { deleteMapScan } from '@/services/api/mapScans';

export function DeleteScanButton({ scanId }: { scanId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/admin/historical-maps');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useScanMutation(deleteMapScan);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('mapScans.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming && !deletion.isSuccess}
        title={t('mapScans.delete.title')}
        message={t('mapScans.delete.message')}
        confirmLabel={t('mapScans.delete.action')}
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate(scanId, { onSuccess: goBack })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
