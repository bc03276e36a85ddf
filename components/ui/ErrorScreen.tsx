import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { StatusView } from './StatusView';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent>
        <StatusView
          icon="construct-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => void retry() }}
        />
        <AppText variant="secondary" isCentered selectable numberOfLines={4}>
          {t('common.crashDetail', { detail: error.message })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
