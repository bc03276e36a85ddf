import { useTranslation } from 'react-i18next';

import { ApiError, isAccountDeletedError, UnansweredWriteError } from '@/services/api/ApiError';

import { useSession } from './account/useSession';

const MESSAGE_KEYS_BY_STATUS = {
  401: 'errors.signedOut',
  403: 'errors.forbidden',
  404: 'errors.notFound',
  409: 'errors.conflict',
  413: 'errors.tooLarge',
  415: 'errors.unsupportedType',
  429: 'errors.rateLimited',
} as const;

const hasMessageKey = (status: number): status is keyof typeof MESSAGE_KEYS_BY_STATUS =>
  status in MESSAGE_KEYS_BY_STATUS;

function selectMessageKey(error: unknown, isSignedIn: boolean) {
  if (!(error instanceof ApiError)) return 'errors.unknown';
  if (error instanceof UnansweredWriteError) return 'errors.unansweredWrite';
  if (error.status === null) {
    return error.code === 'offline' ? 'errors.offline' : 'errors.unreachable';
  }
  if (isAccountDeletedError(error)) return 'auth.deletion.doneTitle';
  // The error is still on screen when the user returns from signing in.
  if (error.status === 401 && isSignedIn) return 'errors.signedInAgain';
  if (hasMessageKey(error.status)) return MESSAGE_KEYS_BY_STATUS[error.status];
  return error.status < 500 ? 'errors.invalidInput' : 'errors.server';
}

/** The general message for a failure. Features map their own error codes first. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  return (error) => {
    const codec = error instanceof ApiError ? error.details?.codec : undefined;
    return codec ? t('errors.unsupportedCodec', { codec }) : t(selectMessageKey(error, isSignedIn));
  };
}
