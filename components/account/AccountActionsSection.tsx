import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { toast } from 'sonner-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useAccountExport } from '@/hooks/account/useAccountMutations';
import { useSession } from '@/hooks/account/useSession';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasLocalChanges } from '@/utils/tourAuthoring/tourDraft';

export function AccountActionsSection() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const { account, tourAuthoring } = useServices();
  const { user } = useSession();
  const getErrorMessage = useErrorMessage();
  const accountExport = useAccountExport();
  if (!user) return null;

  function exportData() {
    accountExport.mutate(undefined, { onError: (error) => toast.error(getErrorMessage(error)) });
  }

  function signOut(userId: string) {
    const { drafts } = tourAuthoring.getWorkspace(userId).store.getState();
    void account.signOut();
    toast(t(drafts.some(hasLocalChanges) ? 'auth.signedOutWithDrafts' : 'auth.signedOut'));
  }

  return (
    <ListSection title={t('auth.sections.account')}>
      <ListRow
        icon="share-outline"
        title={t('auth.export')}
        disabled={accountExport.isPending}
        trailing={
          accountExport.isPending && <ActivityIndicator aria-hidden color={colors.accentText} />
        }
        onPress={exportData}
      />
      <ListRow
        icon="log-out-outline"
        title={t('auth.signOut')}
        trailing={null}
        onPress={() => signOut(user.id)}
      />
      <ListRow
        icon="trash-outline"
        title={t('auth.deletion.action')}
        isDestructive
        onPress={() => router.push('/delete-account')}
      />
    </ListSection>
  );
}
