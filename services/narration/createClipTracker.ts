import { createStore } from 'zustand';

/** Tracks the video clip that plays, so that narration, directions and other clips yield to it. */
export function createClipTracker(pauseNarration: () => void) {
  const store = createStore<{ playingClipId: string | null }>(() => ({ playingClipId: null }));

  function setClipPlaying(clipId: string, isPlaying: boolean): void {
    if (isPlaying) {
      store.setState({ playingClipId: clipId });
      pauseNarration();
    } else if (store.getState().playingClipId === clipId) {
      store.setState({ playingClipId: null });
    }
  }

  return { store, setClipPlaying };
}
