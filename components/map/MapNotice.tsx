import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/ServicesContext';
import { useCity } from '@/hooks/content/useCity';
import { useLanguageFallbackMessage } from '@/hooks/content/useLanguageFallback';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useTopics } from '@/hooks/content/useTopics';
import type { NearMeNotice } from '@/hooks/map/useNearMe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useSetPreferences } from '@/hooks/usePreferences';
import { EMPTY_FILTER } from '@/types/placeFilter';
import { matchesFilter } from '@/utils/placeFilter/matchFilter';

type NoticeProps = ComponentProps<typeof Notice>;

function useLocationNotice(notice: NearMeNotice | null): NoticeProps | null {
  const { t } = useTranslation();
  const { location } = useServices();
  const cityName = useCity().data?.name;
  const action = { label: t('common.openSettings'), onPress: () => void location.openSettings() };
  const notices: Record<NearMeNotice, NoticeProps> = {
    locating: { icon: 'locate-outline', message: t('map.locating') },
    denied: { icon: 'location-outline', message: t('map.locationDenied'), action },
    'services-off': { icon: 'location-outline', message: t('map.locationServicesOff'), action },
    'outside-city': { icon: 'compass-outline', message: t('map.outsideCity', { city: cityName }) },
  };
  return notice && notices[notice];
}

function useContentNotice(): NoticeProps | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const fallbackMessage = useLanguageFallbackMessage();
  const places = usePlaces();
  const topics = useTopics();
  // A selector, so that most changes of the filter cause no render.
  const hasMatch = useStore(useServices().preferencesStore, (filter) =>
    places.data?.some((place) => matchesFilter(place, filter)),
  );
  const setPreferences = useSetPreferences();
  const missingQueries = [useCity(), topics, places].filter(({ data }) => !data);
  const error = missingQueries.find(({ isError }) => isError)?.error;

  if (error) {
    const retry = () => missingQueries.forEach(({ refetch }) => void refetch());
    return {
      tone: 'error',
      title: t('map.loadFailed'),
      message: getErrorMessage(error),
      action: { label: t('common.retry'), onPress: retry },
    };
  }
  if (missingQueries.length > 0)
    return { icon: 'hourglass-outline', message: t('map.loadingPlaces') };
  if (fallbackMessage) return { icon: 'language-outline', message: fallbackMessage };
  if (isOffline) return { icon: 'cloud-offline-outline', message: t('map.offline') };
  if (places.data?.length === 0) return { message: t('map.noPlaces') };
  if (hasMatch) return null;
  return {
    icon: 'options-outline',
    message: t('placeFilter.noMatch'),
    action: { label: t('placeFilter.resetFilter'), onPress: () => setPreferences(EMPTY_FILTER) },
  };
}

/** The one most relevant message about the user's position or the map's content. */
export function MapNotice({ nearMeNotice }: { nearMeNotice: NearMeNotice | null }) {
  const locationNotice = useLocationNotice(nearMeNotice);
  const contentNotice = useContentNotice();
  const notice =
    contentNotice?.tone === 'error' ? contentNotice : (locationNotice ?? contentNotice);
  return notice && <Notice {...notice} />;
}
