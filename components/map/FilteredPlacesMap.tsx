import { memo, useDeferredValue } from 'react';

import { usePreference } from '@/hooks/usePreferences';

import { PlacesMap, type PlacesMapProps } from './PlacesMap';

const MemoizedPlacesMap = memo(PlacesMap);

/** Applies the topic filter in a deferred render, so that a chip responds before the clustering. */
export function FilteredPlacesMap(props: Omit<PlacesMapProps, 'hiddenTopicIds'>) {
  const hiddenTopicIds = useDeferredValue(usePreference('hiddenTopicIds'));
  return <MemoizedPlacesMap {...props} hiddenTopicIds={hiddenTopicIds} />;
}
