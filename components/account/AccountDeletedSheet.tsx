import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useRemoteDeletion } from '@/hooks/account/useUserRefresh';

/** Mounted at the root, because any request may reveal that the account was deleted elsewhere. */
export function AccountDeletedSheet() {
  const { t } = useTranslation();
  const { isUnconfirmed, confirm } = useRemoteDeletion();
  return (
    <Sheet
      isVisible={isUnconfirmed}
      title={t('auth.deletion.doneTitle')}
      onClose={confirm}
      footer={<Button label={t('common.done')} onPress={confirm} />}
    >
      <AppText color="textSecondary">{t('auth.deletion.doneMessage')}</AppText>
    </Sheet>
  );
}
