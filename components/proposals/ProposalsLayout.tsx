import { useTranslation } from 'react-i18next';

import { GatedStack } from '@/components/auth/GatedStack';

export function ProposalsLayout() {
  const { t } = useTranslation();
  return <GatedStack requiredRole="contributor" promptMessage={t('proposals.signInPrompt')} />;
}
