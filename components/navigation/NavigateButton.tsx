import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { PlaceListItem } from '@/types/api';

interface NavigateButtonProps extends Partial<
  Pick<ButtonProps, 'aria-label' | 'label' | 'variant' | 'style'>
> {
  place: Pick<PlaceListItem, 'id' | 'title'>;
  /** Shows the icon alone. */
  isCompact?: boolean;
}

export function NavigateButton({
  place,
  isCompact,
  label,
  variant,
  ...props
}: NavigateButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const icon = isOffline ? 'cloud-offline-outline' : 'navigate';

  function openNavigation() {
    if (isOffline) toast(t('errors.offline'), { id: 'navigate-offline' });
    else router.push({ pathname: '/navigation', params: { placeId: place.id } });
  }

  return isCompact ? (
    <IconButton
      icon={icon}
      color="accentText"
      label={t('navigation.navigateTo', { title: place.title })}
      {...props}
      onPress={openNavigation}
    />
  ) : (
    <Button
      icon={icon}
      label={label ?? t('navigation.navigate')}
      variant={isOffline ? 'secondary' : variant}
      {...props}
      onPress={openNavigation}
    />
  );
}
