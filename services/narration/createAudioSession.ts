import type { AudioAdapter } from '@/adapters/types';

const logFailure = (error: unknown) => console.warn('The audio session did not change.', error);

/** Returns `retainSession`. The session stays active until every holder has released it. */
export function createAudioSession(audio: AudioAdapter) {
  let holderCount = 0;

  return function retainSession(): () => void {
    let isReleased = false;
    holderCount += 1;
    if (holderCount === 1) audio.activateSession().catch(logFailure);
    return () => {
      if (isReleased) return;
      isReleased = true;
      holderCount -= 1;
      if (holderCount === 0) audio.deactivateSession().catch(logFailure);
    };
  };
}
