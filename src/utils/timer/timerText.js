import { secondsInMinute } from 'date-fns/constants';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { formatCount, formatMinutes, formatStopwatch } from '../formatNumbers';

/** Each label completes "Jonas is …". */
export const TIMER_STATE_LABELS = {
  ready: 'ready',
  running: 'focusing',
  paused: 'paused',
  stopped: 'finished',
  idle: 'idle',
};

/** formatDuration(2290) is "38 min"; under one minute, "42 seconds". */
export function formatDuration(totalSec) {
  if (totalSec < secondsInMinute) return formatCount(totalSec, 'second');
  return formatMinutes(secondsToMinutes(totalSec));
}

/** formatEstimateProgress(1122, 45) is "18 of 45 min"; without `estimateMin`, "18:42". */
export function formatEstimateProgress(elapsedSec, estimateMin) {
  if (!estimateMin) return formatStopwatch(elapsedSec);
  return `${secondsToMinutes(elapsedSec)} of ${estimateMin} min`;
}

/** A session outlives its task, because the time still counts and Undo can restore the task. */
export function getSessionTitle(task) {
  return task?.title ?? 'Focus session';
}
