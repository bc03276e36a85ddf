import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSignInErrorMessage } from '@/hooks/account/useSignInErrorMessage';
import { hasErrorCode } from '@/services/api/ApiError';

/** Shows an error that is not a validation error of the input. */
export function SignInError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useSignInErrorMessage();
  const action = hasErrorCode(error, 'rate_limited')
    ? undefined
    : { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="error" message={getErrorMessage(error)} action={action} />;
}
