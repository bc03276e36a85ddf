import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { isAudible, type NarrationItem } from '@/store/narrationStore';

import { useNarrationStatus } from './useNarration';

/** Controls `item`, and stops it when the screen loses focus, since its only control is there. */
export function useScreenNarration(item: NarrationItem) {
  const { narration } = useServices();
  const itemId = item.id;
  const status = useNarrationStatus(itemId);

  useFocusEffect(
    useCallback(
      () => () => {
        if (narration.store.getState().item?.id === itemId) narration.stop();
      },
      [narration, itemId],
    ),
  );

  function togglePlayback() {
    if (isAudible(status)) narration.pause();
    else if (status === 'paused') narration.resume();
    else narration.play(item);
  }

  return { status, isPlaying: isAudible(status), togglePlayback };
}
