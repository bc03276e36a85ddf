import type { TourStop } from '@/types/api';

import {
  findQueuedStop,
  findStop,
  markCurrent,
  markPlayed,
  markStarted,
  type ResumePoint,
  type TourProgress,
} from './tourProgress';
import {
  extendTransition,
  IDLE_PLAYBACK,
  type Playback,
  type TourRun,
  type TourRunEnvironment,
  type Transition,
} from './tourRun';

/** After this many failures of a recording, its transcript is read aloud. */
const MAX_RECORDING_FAILURES = 2;

/** Limits writes to storage during playback. */
const RESUME_POINT_INTERVALS = { recording: 10, speech: 1 };

const AUTOPLAY_BLOCKS: Partial<Record<Playback['status'], TourRun['autoplayBlockedUntil']>> = {
  audible: null,
  pausedByCall: null,
  pausedByUser: 'arrival',
  pausedExternally: 'play',
};

/** A narration that a call has paused resumes by itself, so it still occupies the output. */
export function isOutputBusy({ playback: { status }, retrySource }: TourRun): boolean {
  return status === 'audible' || status === 'pausedByCall' || retrySource !== null;
}

function isPaused({ status }: Playback): boolean {
  return status === 'pausedByUser' || status === 'pausedByCall' || status === 'pausedExternally';
}

/** Records how far the loaded stop has played. */
export function recordPlayback(run: TourRun): TourProgress {
  const { tour, progress, playback } = run;
  const stop = findStop(tour, playback.itemId);
  if (!stop) return progress;
  if (playback.status === 'ended') return markPlayed(progress, stop);
  if (!isOutputBusy(run) && !progress.resumePoints[stop.id]) return progress;
  return markStarted(progress, stop, { source: playback.source, position: playback.position });
}

function loadStop(transition: Transition, stop: TourStop, resumePoint: ResumePoint): Transition {
  const progress = markStarted(recordPlayback(transition.run), stop, resumePoint);
  return extendTransition(
    transition,
    {
      progress: markCurrent(progress, stop),
      playback: { ...resumePoint, itemId: stop.id, status: 'audible' },
      autoplayBlockedUntil: null,
      retrySource: null,
    },
    { type: 'play', stop, ...resumePoint },
  );
}

/** Puts `stop` on the card and plays it from where it was left. */
export function playStop(transition: Transition, stop: TourStop): Transition {
  const { run } = transition;
  if (
    run.playback.itemId === stop.id &&
    (run.playback.status === 'audible' || isPaused(run.playback))
  ) {
    const playback: Playback = { ...run.playback, status: 'audible' };
    const progress = markCurrent(recordPlayback({ ...run, playback }), stop);
    const changes = { playback, progress, autoplayBlockedUntil: null };
    return isPaused(run.playback)
      ? extendTransition(transition, changes, { type: 'resume' })
      : extendTransition(transition, changes);
  }
  const storedPoint = run.progress.resumePoints[stop.id];
  const canResume = storedPoint?.position && (stop.audio || storedPoint.source === 'speech');
  return loadStop(
    extendTransition(transition, { failureCount: 0 }),
    stop,
    canResume ? storedPoint : { source: stop.audio ? 'recording' : 'speech', position: 0 },
  );
}

function scheduleRetry(transition: Transition): Transition {
  const failureCount = transition.run.failureCount + 1;
  const retrySource = failureCount < MAX_RECORDING_FAILURES ? 'recording' : 'speech';
  return extendTransition(transition, { failureCount, retrySource });
}

export function unloadPlayback(transition: Transition): Transition {
  const progress = recordPlayback(transition.run);
  const changes = { progress, playback: IDLE_PLAYBACK, retrySource: null };
  return extendTransition(transition, changes, { type: 'unload' });
}

/** Applies what has happened to the narration since the previous event. */
export function observePlayback(transition: Transition, playback: Playback): Transition {
  const { run } = transition;
  const previous = run.playback;
  const isSameItem = playback.itemId === previous.itemId;
  const stop = findStop(run.tour, playback.itemId);

  if (isSameItem && playback.status === previous.status) {
    const resumePoint = stop && run.progress.resumePoints[stop.id];
    const advance = resumePoint ? Math.abs(playback.position - resumePoint.position) : 0;
    const isWriteDue = advance >= RESUME_POINT_INTERVALS[playback.source];
    const progress = isWriteDue ? recordPlayback({ ...run, playback }) : run.progress;
    return extendTransition(transition, { playback, progress });
  }

  const block = AUTOPLAY_BLOCKS[playback.status];
  const observed = extendTransition(transition, {
    playback,
    progress: recordPlayback(isSameItem ? { ...run, playback, retrySource: null } : run),
    autoplayBlockedUntil: block === undefined ? run.autoplayBlockedUntil : block,
    retrySource: null,
  });
  if (!isSameItem || !stop) return observed;
  // The lock screen or the end of a call has resumed it, so the card returns to it.
  if (playback.status === 'audible') return playStop(observed, stop);
  const hasRecordingFailed = playback.status === 'failed' && playback.source === 'recording';
  return hasRecordingFailed && isOutputBusy(run) ? scheduleRetry(observed) : observed;
}

/** The only place where a narration starts without an action of the visitor. */
export function startDuePlayback(
  transition: Transition,
  { isAutoplayEnabled, isCallActive }: TourRunEnvironment,
): Transition {
  const { run } = transition;
  if (isCallActive) return transition;
  const loadedStop = findStop(run.tour, run.playback.itemId);
  if (loadedStop && run.retrySource) {
    const position = run.retrySource === 'recording' ? run.playback.position : 0;
    return loadStop(transition, loadedStop, { source: run.retrySource, position });
  }
  if (!isAutoplayEnabled || run.autoplayBlockedUntil || isOutputBusy(run)) return transition;
  const queuedStop = findQueuedStop(run.tour, run.progress);
  return queuedStop ? playStop(transition, queuedStop) : transition;
}
