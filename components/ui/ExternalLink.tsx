import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from './Button';

interface ExternalLinkProps {
  label: string;
  url: string;
  variant?: 'text' | 'secondary';
}

export function ExternalLink({ label, url, variant = 'text' }: ExternalLinkProps) {
  const { t } = useTranslation();
  function openUrl() {
    Linking.openURL(url).catch(() => toast.error(t('common.linkFailed')));
  }
  return (
    <Button
      role="link"
      variant={variant}
      icon="open-outline"
      label={label}
      onPress={openUrl}
      style={variant === 'text' && styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
