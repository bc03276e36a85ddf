import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGoBack } from '@/hooks/useGoBack';

import { IconButton, type IconButtonVariant } from './IconButton';

export interface BackButtonProps {
  kind?: 'back' | 'close';
  variant?: IconButtonVariant;
  fallbackHref?: Href;
  /** Replaces the default navigation. */
  onPress?: () => void;
}

export function BackButton({
  kind = 'back',
  variant = 'floating',
  fallbackHref,
  onPress,
}: BackButtonProps) {
  const { t } = useTranslation();
  const goBack = useGoBack(fallbackHref);
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      label={t(`common.${kind}`)}
      variant={variant}
      onPress={onPress ?? goBack}
    />
  );
}
