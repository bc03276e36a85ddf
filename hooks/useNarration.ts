import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { isAudible, type NarrationItem, type NarrationStatus } from '@/store/narrationStore';

/** The status of the item `itemId`: `idle` while nothing or another item is loaded. */
export function useNarrationStatus(itemId: string): NarrationStatus {
  return useStore(useServices().narration.store, ({ item, status }) =>
    item?.id === itemId ? status : 'idle',
  );
}

/** Changes several times a second during playback, so call it in a leaf component. */
export function useNarrationPosition(itemId: string): { position: number; length: number } {
  const { store } = useServices().narration;
  const position = useStore(store, (state) => (state.item?.id === itemId ? state.position : 0));
  const length = useStore(store, (state) => (state.item?.id === itemId ? state.length : 0));
  return { position, length };
}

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
