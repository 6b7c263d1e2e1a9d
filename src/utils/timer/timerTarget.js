import { secondsInMinute } from 'date-fns/constants';

const DEFAULT_TARGET_MIN = 25;

/** Returns the duration that a session aims for. `task` is undefined once it has been deleted. */
export function getTargetSec(task) {
  return (task?.estimateMin ?? DEFAULT_TARGET_MIN) * secondsInMinute;
}
