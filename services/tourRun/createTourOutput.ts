import type { NarrationItem, NarrationState } from '@/store/narrationStore';
import type { Tour, TourStop } from '@/types/api';
import { ignoreError } from '@/utils/ignoreError';
import type { Direction } from '@/utils/tourRun/legGuidance';
import type { ResumePoint } from '@/utils/tourRun/tourProgress';
import type { OutputEffect, Playback } from '@/utils/tourRun/tourRun';

import type { CoreServices } from '../createCoreServices';
import type { NarrationService } from '../narration/createNarrationService';
import { createGuidanceVoice } from '../navigation/createGuidanceVoice';
import { createStopNarration } from './createStopNarration';

function convertStatus({ status, pausedBy }: NarrationState): Playback['status'] {
  if (status === 'loading' || status === 'playing') return 'audible';
  if (status !== 'paused') return status;
  if (pausedBy === 'user') return 'pausedByUser';
  return pausedBy === 'call' ? 'pausedByCall' : 'pausedExternally';
}

/** The sound, the vibration and the lock screen of a running tour. */
export function createTourOutput(core: CoreServices, narration: NarrationService) {
  const { audio, system } = core.adapters;
  const voice = createGuidanceVoice(core, narration);
  let hasPlayPrompt = false;

  function readPlayback(): Playback {
    const state = narration.store.getState();
    return {
      itemId: state.item?.id ?? null,
      status: convertStatus(state),
      source: state.item?.audioUri ? 'recording' : 'speech',
      position: state.position,
    };
  }

  function showPlayPrompt({ title, albumTitle, artworkUri }: NarrationItem): void {
    hasPlayPrompt = true;
    // The vibration and the screens say the same when the system refuses the session.
    audio.showPlayPrompt({ title, albumTitle, artworkUri }).catch(ignoreError);
  }

  function showQueuedStop(tour: Tour, stop: TourStop): void {
    const item = createStopNarration(tour, stop, core);
    const number = tour.stops.indexOf(stop) + 1;
    const title = core.i18n.t('tourRun.lockScreenWaiting', { number, title: item.title });
    showPlayPrompt({ ...item, title });
  }

  function playStop(tour: Tour, stop: TourStop, { source, position }: ResumePoint): void {
    const item = createStopNarration(tour, stop, core);
    const audioUri = source === 'recording' ? item.audioUri : null;
    // Only a recording replaces the prompt, which would go on saying that the stop is waiting.
    if (audioUri) hasPlayPrompt = false;
    else if (hasPlayPrompt) showPlayPrompt(item);
    // A position in seconds means nothing in the easy language that has replaced a recording.
    const isReplaced = source === 'recording' && !audioUri;
    narration.play({ ...item, audioUri }, isReplaced ? 0 : position);
  }

  /** In the tour's language, since its stored steps are. */
  function speakDirection(tour: Tour, { target, instruction }: Direction): void {
    const targetText =
      target &&
      core.i18n.t('tourRun.spokenTarget', {
        lng: tour.language,
        title: target.stop.place.title,
        metres: Math.max(10, Math.round(target.distanceM / 10) * 10),
      });
    void voice.speak([targetText, instruction].filter(Boolean).join(' '), tour.language);
  }

  function performEffect(tour: Tour, effect: OutputEffect): void {
    switch (effect.type) {
      case 'play':
        return playStop(tour, effect.stop, effect);
      case 'pause':
        return narration.pause();
      case 'resume':
        return narration.resume();
      case 'unload':
        return narration.stop();
      case 'vibrate':
        return system.triggerHaptic('notification');
      case 'showQueuedStop':
        return showQueuedStop(tour, effect.stop);
      case 'speakDirection':
        return speakDirection(tour, effect.direction);
    }
  }

  function silence(): void {
    hasPlayPrompt = false;
    narration.stop();
    voice.interrupt();
  }

  return { performEffect, readPlayback, silence };
}
