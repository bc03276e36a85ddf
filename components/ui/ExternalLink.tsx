import { StyleSheet } from 'react-native';

import { useOpenUrl } from '@/hooks/useOpenUrl';

import { Button } from './Button';

interface ExternalLinkProps {
  label: string;
  url: string;
  variant?: 'text' | 'secondary';
}

export function ExternalLink({ label, url, variant = 'text' }: ExternalLinkProps) {
  const openUrl = useOpenUrl();
  return (
    <Button
      role="link"
      variant={variant}
      icon="open-outline"
      label={label}
      onPress={() => openUrl(url)}
      style={variant === 'text' && styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
