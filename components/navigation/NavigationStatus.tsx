import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/Icon';
import { StatusView, type StatusAction, type StatusViewProps } from '@/components/ui/StatusView';
import { useServices } from '@/context/ServicesContext';
import { useLocationAvailability } from '@/hooks/location/useLocation';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePreference } from '@/hooks/usePreferences';
import type { navigation as navigationTexts } from '@/locales/en/navigation';
import { hasErrorCode } from '@/services/api/ApiError';
import type { Destination } from '@/types/navigation';

type StateKey = keyof typeof navigationTexts.states;

interface NavigationStatusProps {
  place: Destination;
  onRestart(): void;
}

const ICONS: Record<StateKey, IconName> = {
  permission: 'location-outline',
  servicesOff: 'location-outline',
  locating: 'locate-outline',
  routing: 'walk-outline',
  idle: 'pause-outline',
  offline: 'cloud-offline-outline',
  outsideCity: 'compass-outline',
  noStreet: 'trail-sign-outline',
  noRoute: 'trail-sign-outline',
  noRouteWithoutStairs: 'trail-sign-outline',
};

function selectErrorState(error: Error, avoidStairs: boolean): StateKey | null {
  if (hasErrorCode(error, 'offline')) return 'offline';
  if (hasErrorCode(error, 'outside_covered_area')) return 'outsideCity';
  if (hasErrorCode(error, 'no_street_nearby')) return 'noStreet';
  if (hasErrorCode(error, 'no_route')) return avoidStairs ? 'noRouteWithoutStairs' : 'noRoute';
  return null;
}

function useStatus({ place, onRestart }: NavigationStatusProps): StatusViewProps {
  const { t } = useTranslation();
  const { location, navigation: service } = useServices();
  const { navigation, isIdle } = useStore(service.store);
  const availability = useLocationAvailability();
  const avoidStairs = usePreference('avoidStairs');
  const getErrorMessage = useErrorMessage();

  const describeState = (key: StateKey, action?: StatusAction) => ({
    icon: ICONS[key],
    title: t(`navigation.states.${key}.title`),
    message: t(`navigation.states.${key}.message`),
    action,
  });
  const settingsAction: StatusAction = {
    label: t('common.openSettings'),
    icon: 'settings-outline',
    onPress: () => void location.openSettings(),
  };

  if (availability === 'services-off') return describeState('servicesOff', settingsAction);
  if (availability === 'denied') return describeState('permission', settingsAction);
  if (availability === 'undetermined') {
    const onPress = () => void location.requestPermission();
    return describeState('permission', { label: t('navigation.allowLocation'), onPress });
  }
  if (isIdle) return describeState('idle', { label: t('navigation.resume'), onPress: onRestart });
  if (navigation?.hasArrived) {
    const onPress = () => router.dismissTo(`/places/${place.id}`);
    const action = place.id === null ? undefined : { label: t('navigation.openPlace'), onPress };
    return { icon: 'location', title: t('navigation.arrived'), message: place.title, action };
  }
  if (navigation?.error) {
    const action: StatusAction = { label: t('common.retry'), icon: 'refresh', onPress: onRestart };
    const stateKey = selectErrorState(navigation.error, avoidStairs);
    if (stateKey) return describeState(stateKey, action);
    const message = getErrorMessage(navigation.error);
    return { icon: 'alert-outline', title: t('navigation.failedTitle'), message, action };
  }
  return describeState(navigation?.requestOrigin ? 'routing' : 'locating');
}

/** Says why there is no route to follow. */
export function NavigationStatus(props: NavigationStatusProps) {
  const status = useStatus(props);
  useAnnouncement(status.title);
  return <StatusView {...status} />;
}
