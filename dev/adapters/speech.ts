import type { SpeechAdapter } from '@/adapters/types';

import type { Simulator } from '../simulator/types';

const SILENT_MS_PER_CHARACTER = 50;

export function createSpeechAdapter(simulator: Simulator): SpeechAdapter {
  let stopCurrentUtterance = () => {};

  simulator.subscribe((state, previous) => {
    const hasCallStarted = state.isCallActive && !previous.isCallActive;
    if (hasCallStarted || state.externalPauseCount !== previous.externalPauseCount) {
      stopCurrentUtterance();
    }
  });

  return {
    speak: (text, language) =>
      new Promise((resolve) => {
        stopCurrentUtterance();
        stopCurrentUtterance = () => {
          resolve('stopped');
          speechSynthesis.cancel();
        };
        simulator.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] }));

        // Headless Chromium has no voices, so the text takes its time in silence.
        if (speechSynthesis.getVoices().length === 0) {
          window.setTimeout(() => resolve('done'), text.length * SILENT_MS_PER_CHARACTER);
          return;
        }
        const utterance = new SpeechSynthesisUtterance(text);
        utterance.lang = language;
        utterance.onend = () => resolve('done');
        utterance.onerror = () => resolve('stopped');
        speechSynthesis.speak(utterance);
      }),
    stop: async () => stopCurrentUtterance(),
  };
}
