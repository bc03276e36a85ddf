import type { AudioAdapter } from '@/adapters/types';

const logFailure = (error: unknown) => console.warn('The audio session did not change.', error);

/** Returns `retainSession`. The session stays active until its reference count is 0. */
export function createAudioSession(audio: AudioAdapter) {
  let referenceCount = 0;

  return function retainSession(): () => void {
    let isReleased = false;
    referenceCount += 1;
    if (referenceCount === 1) audio.activateSession().catch(logFailure);
    return () => {
      if (isReleased) return;
      isReleased = true;
      referenceCount -= 1;
      if (referenceCount === 0) audio.deactivateSession().catch(logFailure);
    };
  };
}
