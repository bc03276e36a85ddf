import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <StackScreen>
      <StatusView
        icon="trail-sign-outline"
        title={t('common.unknownLinkTitle')}
        message={t('common.unknownLinkMessage')}
        action={{ label: t('common.goToMap'), onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
