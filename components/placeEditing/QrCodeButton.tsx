import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useServices } from '@/context/ServicesContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { fetchPlaceQrCode } from '@/services/api/editablePlaces';

/** Exports the QR code of a published place's page, for a plaque. */
export function QrCodeButton({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { apiClient, adapters } = useServices();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () =>
      adapters.sharing.shareFile({
        name: `qr-code-${placeId}.svg`,
        mimeType: 'image/svg+xml',
        bytes: await fetchPlaceQrCode(apiClient, placeId),
      }),
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="qr-code-outline"
        label={t('placeEditing.exportQrCode')}
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <FieldError message={error && getErrorMessage(error)} />
    </>
  );
}
