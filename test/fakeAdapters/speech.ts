import type { SpeechAdapter } from '@/adapters/types';
import type { Language } from '@/types/language';

interface PendingUtterance {
  resolve(result: 'done' | 'stopped'): void;
  reject(error: Error): void;
}

/** An utterance lasts until the test calls `finishUtterance` or the app calls `stop`. */
export function createFakeSpeechAdapter(isSessionBlocked: () => boolean) {
  const utterances: { text: string; language: Language }[] = [];
  const pendingUtterances: PendingUtterance[] = [];
  /** An `unresponsive` engine makes no sound and never calls back; only `stop` settles `speak`. */
  const state = { engine: 'working' as 'working' | 'failing' | 'unresponsive' };
  const unansweredUtterances: PendingUtterance[] = [];

  return {
    state,
    utterances,
    speak: (text: string, language: Language) =>
      new Promise<'done' | 'stopped'>((resolve, reject) => {
        if (isSessionBlocked()) throw new Error('Session activation failed');
        if (state.engine === 'failing') throw new Error('Speech engine failed');
        if (state.engine === 'unresponsive') {
          unansweredUtterances.push({ resolve, reject });
          return;
        }
        utterances.push({ text, language });
        pendingUtterances.push({ resolve, reject });
      }),
    async stop() {
      const stoppedUtterances = [...pendingUtterances.splice(0), ...unansweredUtterances.splice(0)];
      stoppedUtterances.forEach(({ resolve }) => resolve('stopped'));
    },
    finishUtterance: async () => pendingUtterances.shift()?.resolve('done'),
    failUtterance: async () => pendingUtterances.shift()?.reject(new Error('Speech engine failed')),
    isSpeaking: () => pendingUtterances.length > 0,
  } satisfies SpeechAdapter & Record<string, unknown>;
}
