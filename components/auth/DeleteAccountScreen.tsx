import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { StatusView } from '@/components/ui/StatusView';
import { useAccountDeletion } from '@/hooks/account/useAccountMutations';
import { useSession } from '@/hooks/account/useSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useGoBack } from '@/hooks/useGoBack';
import { hasErrorCode } from '@/services/api/ApiError';

import { RoleGate } from './RoleGate';
import { StepIntroduction } from './StepIntroduction';

function DeletionConfirmation() {
  const { t } = useTranslation();
  const router = useRouter();
  useAnnouncement(t('auth.deletion.doneTitle'));
  return (
    <StackScreen backKind="close" fallbackHref="/account">
      <StatusView
        icon="checkmark-outline"
        title={t('auth.deletion.doneTitle')}
        message={t('auth.deletion.doneMessage')}
        action={{ label: t('common.done'), onPress: () => router.dismissTo('/account') }}
      />
    </StackScreen>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { user, hasRole } = useSession();
  const goBack = useGoBack('/account');
  const getErrorMessage = useErrorMessage();
  const deletion = useAccountDeletion();

  // The session ends just before the mutation settles, and the gate must not show meanwhile.
  if (deletion.isSuccess || (deletion.isPending && !user)) return <DeletionConfirmation />;
  return (
    <RoleGate>
      <StackScreen fallbackHref="/account">
        <StepIntroduction
          icon="trash-outline"
          title={t('auth.deletion.title')}
          message={t('auth.deletion.message', { email: user?.email })}
        />
        <ListSection>
          <ListRow
            icon="footsteps-outline"
            title={t('auth.deletion.tours')}
            subtitle={t('auth.deletion.toursDetail')}
          />
          <ListRow
            icon="log-out-outline"
            title={t('auth.deletion.sessions')}
            subtitle={t('auth.deletion.sessionsDetail')}
          />
          {hasRole('contributor') && (
            <ListRow
              icon="create-outline"
              title={t('auth.deletion.proposals')}
              subtitle={t('auth.deletion.proposalsDetail')}
            />
          )}
        </ListSection>
        {deletion.error && (
          <Notice
            tone="error"
            message={
              hasErrorCode(deletion.error, 'last_editor')
                ? t('users.lastEditor')
                : getErrorMessage(deletion.error)
            }
          />
        )}
        <Button
          variant="danger"
          label={t('auth.deletion.confirm')}
          isLoading={deletion.isPending}
          onPress={() => deletion.mutate()}
        />
        <Button
          variant="text"
          label={t('auth.deletion.cancel')}
          disabled={deletion.isPending}
          onPress={goBack}
        />
      </StackScreen>
    </RoleGate>
  );
}
