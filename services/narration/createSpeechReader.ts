import type { SpeechAdapter } from '@/adapters/types';
import type { NarrationItem, NarrationStore } from '@/store/narrationStore';
import { splitPassages } from '@/utils/splitSentences';

/** Speaks sentence by sentence, because Android's engine cannot pause. */
export function createSpeechReader(
  speech: SpeechAdapter,
  store: NarrationStore,
  onSentenceStart: () => void,
) {
  // Incremented on each interruption; a loop of an older generation exits without a change.
  let currentGeneration = 0;

  function interrupt(): Promise<void> {
    currentGeneration += 1;
    return speech.stop();
  }

  async function readFrom(item: NarrationItem, startIndex: number): Promise<void> {
    const sentences = splitPassages(item.passages);
    const interruption = interrupt();
    const generation = currentGeneration;
    store.setState({ status: 'playing', position: startIndex, length: sentences.length });
    await interruption;

    for (const [index, { text, language }] of sentences.entries()) {
      if (index < startIndex) continue;
      if (generation !== currentGeneration) return;
      store.setState({ position: index });
      onSentenceStart();
      if (generation !== currentGeneration) return;
      const result = await speech.speak(text, language).catch(() => 'failed' as const);
      if (generation !== currentGeneration) return;
      if (result !== 'done') {
        store.setState({ status: result === 'failed' ? 'failed' : 'paused' });
        return;
      }
    }
    store.setState({ status: 'ended', position: sentences.length });
  }

  return { interrupt, readFrom };
}
