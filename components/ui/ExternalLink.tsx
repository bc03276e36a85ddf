import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from './Button';

export function ExternalLink({ label, url }: { label: string; url: string }) {
  const { t } = useTranslation();
  function openUrl() {
    Linking.openURL(url).catch(() => toast.error(t('common.linkFailed')));
  }
  return (
    <Button
      role="link"
      variant="text"
      icon="open-outline"
      label={label}
      onPress={openUrl}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
