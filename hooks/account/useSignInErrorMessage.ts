import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/services/api/ApiError';

export function useSignInErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (error) => {
    if (hasErrorCode(error, 'rate_limited')) {
      const { retryAfterSec = 1 } = error.details ?? {};
      return t('auth.errors.rateLimited', { count: Math.ceil(retryAfterSec / 60) });
    }
    if (hasErrorCode(error, 'mail_unavailable')) return t('auth.errors.mailUnavailable');
    if (hasErrorCode(error, 'invalid_sign_in_code')) return t('auth.code.wrong');
    if (hasErrorCode(error, 'sign_in_code_expired')) return t('auth.code.expired');
    return getErrorMessage(error);
  };
}
