import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Notice } from '@/components/ui/Notice';
import { usePositionConfirmation } from '@/hooks/placeEditing/useEditablePlaces';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function GeocodedNotice({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending } = usePositionConfirmation(placeId);
  const onError = (error: Error) => toast.error(getErrorMessage(error));
  return (
    <Notice
      message={t('placeEditing.position.geocoded')}
      action={{
        label: t('overview.confirmPosition'),
        isLoading: isPending,
        onPress: () => mutate(undefined, { onError }),
      }}
    />
  );
}
