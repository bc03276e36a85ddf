import { useState } from 'react';

import { isAudible } from '@/store/narrationStore';
import type { TourStop } from '@/types/api';

import { useNarrationStatus } from '../useNarration';

/**
 * A stop's pictures replace the map while it plays or is paused, and the map returns for the walk
 * to the next one. The visitor's own choice holds until either changes.
 */
export function useStopPictures(stop: TourStop) {
  const status = useNarrationStatus(stop.id);
  const isPlaybackActive = isAudible(status) || status === 'paused';
  const phase = `${stop.id}:${isPlaybackActive}`;
  const [choice, setChoice] = useState<{ phase: string; isVisible: boolean } | null>(null);
  if (choice && choice.phase !== phase) setChoice(null);
  const images = stop.place.media.filter(({ kind }) => kind === 'image');
  const isVisible = images.length > 0 && (choice?.isVisible ?? isPlaybackActive);
  return { images, isVisible, toggle: () => setChoice({ phase, isVisible: !isVisible }) };
}
