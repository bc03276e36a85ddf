import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/context/ServicesContext';

import { usePublicUrl } from '../content/usePublicUrl';

/** The address of the server's page for `code`, and a function that shares it. */
export function useTourSharing(title: string, code: string) {
  const { t } = useTranslation();
  const { adapters } = useServices();
  const url = usePublicUrl(`/t/${code}`);

  function shareTour(): void {
    adapters.sharing
      .shareText(t('tourCode.shareMessage', { title, code, url }))
      .catch(() => toast.error(t('tourCode.shareFailed')));
  }

  return { url, shareTour };
}
