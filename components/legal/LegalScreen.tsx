import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { StackScreen } from '@/components/ui/StackScreen';
import { useLanguage } from '@/hooks/useLanguage';
import { ACCESSIBILITY_STATEMENT } from '@/legal/accessibility';
import { CREDITS } from '@/legal/credits';
import { IMPRINT } from '@/legal/imprint';
import { PRIVACY_NOTICE } from '@/legal/privacy';
import { SOFTWARE_LICENSES } from '@/legal/software';

import { LegalSections } from './LegalSections';
import { OperatorCard } from './OperatorCard';

const DOCUMENTS = {
  accessibility: ACCESSIBILITY_STATEMENT,
  credits: CREDITS,
  imprint: IMPRINT,
  privacy: PRIVACY_NOTICE,
};

const isDocumentName = (name: string): name is keyof typeof DOCUMENTS =>
  Object.keys(DOCUMENTS).includes(name);

export function LegalScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { document: name } = useLocalSearchParams<{ document: string }>();
  if (!isDocumentName(name)) return <NotFoundScreen />;
  return (
    <StackScreen title={t(`legal.titles.${name}`)} fallbackHref="/account">
      {name === 'privacy' && <OperatorCard title={t('legal.controller')} />}
      {name === 'accessibility' && <OperatorCard title={t('legal.feedbackContact')} />}
      {name === 'imprint' && <OperatorCard title={t('legal.operator')} />}
      <LegalSections sections={DOCUMENTS[name][language]} />
      {name === 'credits' && <LegalSections sections={SOFTWARE_LICENSES} variant="secondary" />}
    </StackScreen>
  );
}
