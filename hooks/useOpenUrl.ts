import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';

/** Returns a function that opens an address outside the app, and reports a failure. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  return (url) => void Linking.openURL(url).catch(() => toast.error(t('common.linkFailed')));
}
