import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { StatusView, type StatusAction, type StatusViewProps } from '@/components/ui/StatusView';
import { useServices } from '@/context/ServicesContext';
import { useLocationAvailability } from '@/hooks/location/useLocation';

/** Says why there is no fix yet, and what the user can do about it. */
export function LocationPrompt() {
  const { t } = useTranslation();
  const { location } = useServices();
  const availability = useLocationAvailability();
  if (availability === 'unknown') return <LoadingPlaceholder />;

  const settingsAction: StatusAction = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress: () => void location.openSettings(),
  };
  const permissionPrompt: StatusViewProps = {
    icon: 'location-outline',
    title: t('nearby.permissionTitle'),
    message: t('nearby.permissionMessage'),
  };
  const prompts: Record<typeof availability, StatusViewProps> = {
    undetermined: {
      ...permissionPrompt,
      action: {
        label: t('nearby.allowLocation'),
        onPress: () => void location.requestPermission(),
      },
    },
    denied: { ...permissionPrompt, action: settingsAction },
    'services-off': {
      icon: 'navigate-outline',
      title: t('nearby.servicesOffTitle'),
      message: t('nearby.servicesOffMessage'),
      action: settingsAction,
    },
    available: {
      icon: 'locate-outline',
      title: t('nearby.noFixTitle'),
      message: t('nearby.noFixMessage'),
    },
  };

  return (
    <StatusView
      {...prompts[availability]}
      secondaryAction={{
        label: t('nearby.browseTopics'),
        onPress: () => router.navigate('/topics'),
      }}
    />
  );
}
