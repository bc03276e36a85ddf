import { useTranslation } from 'react-i18next';

import { GatedStack } from '@/components/auth/GatedStack';

export function MyToursLayout() {
  const { t } = useTranslation();
  return <GatedStack promptMessage={t('tourAuthoring.list.signInPrompt')} />;
}
