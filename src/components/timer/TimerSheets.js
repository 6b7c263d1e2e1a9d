import { MarkDoneSheet } from './MarkDoneSheet';
import { TaskPickerSheet } from './TaskPickerSheet';

/** Displays the open sheet of `controls`, the value of useTimerControls. */
export function TimerSheets({ controls }) {
  const { matchId, isPicking, startTimer, closePicker, stopSummary, closeStopSummary } = controls;
  if (stopSummary) return <MarkDoneSheet {...stopSummary} onClose={closeStopSummary} />;
  if (!isPicking) return null;
  return <TaskPickerSheet matchId={matchId} onPick={startTimer} onClose={closePicker} />;
}
