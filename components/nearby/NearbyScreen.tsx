import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { TabScreen } from '@/components/ui/TabScreen';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useLocationFix } from '@/hooks/location/useLocationFix';
import { useLocationWatch } from '@/hooks/location/useLocationWatch';

import { LocationPrompt } from './LocationPrompt';
import { NearbyList } from './NearbyList';

const UPDATE_DISTANCE_M = 25;

export function NearbyScreen() {
  const { t } = useTranslation();
  const placesQuery = usePlaces();
  const fix = useDeferredValue(useLocationFix(UPDATE_DISTANCE_M));
  useLocationWatch();

  const titleProps = { overline: t('nearby.overline'), title: t('nearby.title') };
  if (!fix) {
    return (
      <TabScreen {...titleProps}>
        <LocationPrompt />
      </TabScreen>
    );
  }
  return (
    <QueryView
      query={placesQuery}
      renderFrame={(state) => <TabScreen {...titleProps}>{state}</TabScreen>}
    >
      {(places) => <NearbyList places={places} origin={fix} />}
    </QueryView>
  );
}
