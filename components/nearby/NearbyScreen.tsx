import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { TabScreen } from '@/components/ui/TabScreen';
import { usePlaces } from '@/hooks/content/usePlaces';
import { useLocationFix, useLocationWatch } from '@/hooks/location/useLocation';

import { LocationPrompt } from './LocationPrompt';
import { NearbyList } from './NearbyList';
import { OriginProvider } from './NearbyRow';

const REORDER_DISTANCE_M = 25;

export function NearbyScreen() {
  const { t } = useTranslation();
  const placesQuery = usePlaces();
  const fix = useLocationFix(REORDER_DISTANCE_M);
  // The distances follow a movement at once, and the rows are sorted in a later render.
  const sortOrigin = useDeferredValue(fix);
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
      {(places) => (
        <OriginProvider>
          <NearbyList places={places} origin={sortOrigin ?? fix} />
        </OriginProvider>
      )}
    </QueryView>
  );
}
