import { useTranslation } from 'react-i18next';

import type { Tour } from '@/types/api';

import { usePublicUrl } from '../content/usePublicUrl';

/** The address of the server's page for a tour, and the message that shares it. */
export function useTourSharing({ id, title, code }: Pick<Tour, 'id' | 'title' | 'code'>) {
  const { t } = useTranslation();
  const url = usePublicUrl(`/t/${code ?? id}`);
  const message = code ? t('tourCode.shareMessage', { title, code, url }) : `${title}\n${url}`;
  return { url, message };
}
