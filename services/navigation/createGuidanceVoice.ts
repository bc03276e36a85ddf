import { isAudible } from '@/store/narrationStore';

import type { CoreServices } from '../createCoreServices';
import type { NarrationService } from '../narration/createNarrationService';

/** Speaks directions. Narration, a clip, a call and the mute button all take precedence. */
export function createGuidanceVoice(core: CoreServices, narration: NarrationService) {
  const { audio, speech } = core.adapters;
  let isEnabled = false;
  let isSpeaking = false;
  // Holds one text: a newer direction replaces a queued one, which is then stale.
  let queuedText: string | null = null;
  let releaseSession: (() => void) | null = null;

  const isMuted = () => core.preferencesStore.getState().isGuidanceMuted;
  const isNarrating = () => isAudible(narration.store.getState().status);
  const isClipPlaying = () => narration.clips.store.getState().playingClipId !== null;
  const isBlocked = () => isNarrating() || isClipPlaying() || audio.isCallActive();

  /** iOS speaks with the screen locked only through a session that was activated while visible. */
  function syncSession() {
    if (isSpeaking || (isEnabled && !isMuted())) {
      releaseSession ??= narration.retainSession();
    } else {
      releaseSession?.();
      releaseSession = null;
    }
  }

  async function speak(text: string, language = core.getLanguage()): Promise<void> {
    if (isMuted() || isBlocked()) return;
    if (isSpeaking) {
      queuedText = text;
      return;
    }
    isSpeaking = true;
    const result = await speech.speak(text, language).catch(() => 'failed');
    isSpeaking = false;
    const nextText = result === 'done' ? queuedText : null;
    queuedText = null;
    if (nextText) void speak(nextText, language);
    syncSession();
  }

  function interrupt() {
    queuedText = null;
    // Read-aloud shares the speech engine, and has already stopped any direction when it started.
    const isReadingAloud = isNarrating() && !narration.store.getState().item?.audioUri;
    if (isSpeaking && !isReadingAloud) void speech.stop();
  }

  narration.store.subscribe(() => {
    if (isNarrating()) interrupt();
  });
  narration.clips.store.subscribe(() => {
    if (isClipPlaying()) interrupt();
  });
  core.preferencesStore.subscribe(() => {
    if (isMuted()) interrupt();
    syncSession();
  });

  function setEnabled(nextIsEnabled: boolean) {
    isEnabled = nextIsEnabled;
    syncSession();
  }

  return { interrupt, isBlocked, setEnabled, speak };
}
