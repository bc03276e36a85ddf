import * as Speech from 'expo-speech';

import { ignoreError } from '@/utils/ignoreError';

import type { SpeechAdapter } from '../types';
import type { AudioSession } from './audioSession';
import { createSpeechFocus } from './speechFocus';

export function createSpeechAdapter(session: AudioSession): SpeechAdapter {
  const pendingResolvers = new Set<(result: 'stopped') => void>();
  const acquireFocus = createSpeechFocus(session, {
    isSpeaking: () => pendingResolvers.size > 0,
    onExternalPause: () => void stop().catch(ignoreError),
  });

  async function stop() {
    // iOS sends no event for a queued utterance, and may report a stopped one as finished.
    pendingResolvers.forEach((resolve) => resolve('stopped'));
    pendingResolvers.clear();
    await Speech.stop();
  }

  return {
    speak: (text, language) =>
      new Promise((resolve, reject) => {
        const settlePromise = (result: 'done' | 'stopped' | Error) => {
          pendingResolvers.delete(resolve);
          if (typeof result === 'string') resolve(result);
          else reject(result);
        };
        const startUtterance = () => {
          if (!pendingResolvers.has(resolve)) return;
          Speech.speak(text, {
            // Android passes this to Locale(language), which does not parse a region suffix.
            language,
            // The app's session is the one that stays active with the screen locked on iOS.
            useApplicationAudioSession: true,
            onDone: () => settlePromise('done'),
            onStopped: () => settlePromise('stopped'),
            onError: settlePromise,
          });
        };
        pendingResolvers.add(resolve);
        acquireFocus().then(startUtterance).catch(settlePromise);
      }),

    stop,
  };
}
