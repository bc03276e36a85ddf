import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/context/ServicesContext';

import { useCity } from '../content/useCity';

/** The address of the server's page for `code`, and a function that shares it. */
export function useTourSharing(title: string, code: string) {
  const { t } = useTranslation();
  const { adapters, resolveUrl } = useServices();
  const path = `/t/${code}`;
  const publicUrl = useCity().data?.publicUrl;
  const url = publicUrl ? `${publicUrl.replace(/\/$/, '')}${path}` : resolveUrl(path);

  function shareTour(): void {
    adapters.sharing
      .shareText(t('tourCode.shareMessage', { title, code, url }))
      .catch(() => toast.error(t('tourCode.shareFailed')));
  }

  return { url, shareTour };
}
