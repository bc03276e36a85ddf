import type { AudioAdapter } from '@/adapters/types';

/**
 * The system pauses the player before it lists the call, and a locked Android phone polls only every
 * 5 seconds. A change of the player within this time of a call's start or end was caused by it.
 */
export const CALL_DETECTION_DELAY_MS = 8000;

/**
 * After a call, the system restarts the player that it interrupted, also one that the app has paused
 * since. That restart looks like Play on the lock screen, except for its time.
 */
export function createCallResumeGuard(audio: AudioAdapter) {
  /** Null unless a restart is to be rejected. */
  let lastCallMs: number | null = null;

  return {
    enable: () => void (lastCallMs = Date.now()),
    disable: () => void (lastCallMs = null),

    poll(): void {
      if (lastCallMs !== null && audio.isCallActive()) lastCallMs = Date.now();
    },

    /** Call it when the player has started without a call from the app. Rejects one start at most. */
    consumeRejection(): boolean {
      const isRejected = lastCallMs !== null && Date.now() - lastCallMs <= CALL_DETECTION_DELAY_MS;
      lastCallMs = null;
      return isRejected;
    },
  };
}
