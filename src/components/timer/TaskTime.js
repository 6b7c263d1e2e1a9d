import { useElapsedSec } from '../../hooks/useTimer';
import { formatEstimateProgress } from '../../utils/timer/timerText';

/** The live time on a task's row, as the content of a Text. */
export function TaskTime({ timer, estimateMin }) {
  return formatEstimateProgress(useElapsedSec(timer), estimateMin);
}
