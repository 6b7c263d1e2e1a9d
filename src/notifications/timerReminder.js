import { getSessionDeadline } from '@focus-buddy-do/functions/domain/timeSessions';
import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { formatMinutes } from '../utils/formatNumbers';
import { getTargetSec } from '../utils/timer/timerTarget';
import { getSessionTitle } from '../utils/timer/timerText';

/**
 * Returns the notification for the moment at which `session` reaches its target, or null if it
 * will not. Session times are server times, and `triggerAt` is a device time like `nowMs`.
 */
export function createTimerReminder({ session, task, serverTimeMs, nowMs }) {
  if (session.state !== 'running') return null;
  const targetSec = getTargetSec(task);
  const targetAt = session.startedAt + (targetSec - session.accumulatedSec) * millisecondsInSecond;
  if (targetAt <= serverTimeMs || targetAt > getSessionDeadline(session)) return null;
  return {
    id: 'timer',
    channelId: 'timer',
    title: `You focused for ${formatMinutes(targetSec / secondsInMinute)}`,
    body: `${getSessionTitle(task)} · Take a break or keep going.`,
    userId: session.userId,
    route: { name: 'Focus' },
    triggerAt: nowMs + (targetAt - serverTimeMs),
  };
}
