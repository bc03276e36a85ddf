import { useState } from 'react';

import type { Coordinate } from '@/types/geo';
import { isInsideBounds } from '@/utils/geometry';

import { useCity } from '../content/useCity';
import { useCurrentPosition } from '../location/useCurrentPosition';

/** As `useCurrentPosition`, but a position outside the city sets `status` and stays on the phone. */
export function useWalkStart(onPosition: (position: Coordinate) => void) {
  const bounds = useCity().data?.bounds;
  const [isOutside, setIsOutside] = useState(false);
  const { status, locate, cancel } = useCurrentPosition((position) => {
    if (bounds && !isInsideBounds(position, bounds)) setIsOutside(true);
    else onPosition(position);
  });

  return {
    status: isOutside ? ('outside' as const) : status,
    locate(): void {
      setIsOutside(false);
      void locate();
    },
    cancel(): void {
      setIsOutside(false);
      cancel();
    },
  };
}

export type WalkStartStatus = ReturnType<typeof useWalkStart>['status'];
