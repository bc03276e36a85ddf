import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { ApiError, hasErrorCode, isNotFoundError } from '@/services/api/ApiError';

import { StatusView, type StatusViewProps } from './StatusView';

export interface QueryErrorProps {
  error: unknown;
  onRetry: () => void;
  /** Overrides parts of the state that a 404 shows. */
  notFound?: Partial<StatusViewProps>;
}

export function QueryError(props: QueryErrorProps) {
  const status = useErrorStatus(props);
  useAnnouncement(status.title);
  return <StatusView {...status} />;
}

function useErrorStatus({ error, onRetry, notFound }: QueryErrorProps): StatusViewProps {
  const { t } = useTranslation();
  const router = useRouter();
  const getErrorMessage = useErrorMessage();

  // A read is answered with 400 when its link holds a malformed ID, which Retry cannot fix.
  if (isNotFoundError(error) || (error instanceof ApiError && error.status === 400)) {
    return {
      icon: 'help-outline',
      title: t('common.notFoundTitle'),
      message: t('errors.notFound'),
      action: { label: t('common.goToMap'), onPress: () => router.dismissTo('/') },
      ...notFound,
    };
  }
  const action = { label: t('common.retry'), icon: 'refresh', onPress: onRetry } as const;
  if (hasErrorCode(error, 'offline')) {
    return {
      icon: 'cloud-offline-outline',
      title: t('errors.offline'),
      message: t('common.offlineMessage'),
      action,
    };
  }
  return {
    icon: 'alert-outline',
    title: t('common.loadFailedTitle'),
    message: getErrorMessage(error),
    action,
  };
}
