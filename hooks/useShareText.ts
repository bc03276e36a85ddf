import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/context/ServicesContext';

/** Returns a function that opens the share sheet, and reports a failure. */
export function useShareText(): (message: string) => void {
  const { t } = useTranslation();
  const { sharing } = useServices().adapters;
  return (message) =>
    void sharing.shareText(message).catch(() => toast.error(t('common.shareFailed')));
}
