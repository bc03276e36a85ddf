import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useGoBack } from '@/hooks/useGoBack';

export function MissingRecordScreen({ fallbackHref }: { fallbackHref: Href }) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  return (
    <StackScreen fallbackHref={fallbackHref}>
      <StatusView
        icon="help-outline"
        title={t('common.notFoundTitle')}
        message={t('errors.notFound')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </StackScreen>
  );
}
