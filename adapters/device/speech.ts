import * as Speech from 'expo-speech';

import type { SpeechAdapter } from '../types';

export function createSpeechAdapter(): SpeechAdapter {
  const pendingResolvers = new Set<(result: 'stopped') => void>();

  return {
    speak: (text, language) =>
      new Promise((resolve, reject) => {
        const settlePromise = (result: 'done' | 'stopped' | Error) => {
          pendingResolvers.delete(resolve);
          if (result instanceof Error) reject(result);
          else resolve(result);
        };
        pendingResolvers.add(resolve);
        Speech.speak(text, {
          // Android passes this to Locale(language), which does not parse a region suffix.
          language,
          // The app's session is the one that stays active with the screen locked on iOS.
          useApplicationAudioSession: true,
          onDone: () => settlePromise('done'),
          onStopped: () => settlePromise('stopped'),
          onError: settlePromise,
        });
      }),

    async stop() {
      // iOS sends no event for a queued utterance, and may report a stopped one as finished.
      pendingResolvers.forEach((resolve) => resolve('stopped'));
      pendingResolvers.clear();
      await Speech.stop();
    },
  };
}
