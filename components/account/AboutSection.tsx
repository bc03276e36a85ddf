import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';

const DOCUMENTS = [
  { name: 'accessibility', icon: 'accessibility-outline' },
  { name: 'credits', icon: 'ribbon-outline' },
  { name: 'privacy', icon: 'shield-checkmark-outline' },
  { name: 'imprint', icon: 'business-outline' },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const version = Constants.expoConfig?.version;
  return (
    <ListSection title={t('account.about')} footnote={version && t('account.version', { version })}>
      {DOCUMENTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`legal.titles.${name}`)}
          onPress={() => router.push(`/legal/${name}`)}
        />
      ))}
    </ListSection>
  );
}
