import { useIsFocused } from '@react-navigation/native';
import { useScreenWakeLock } from '../../hooks/useScreenWakeLock';

function WakeLock() {
  useScreenWakeLock();
  return null;
}

/** Keeps a visible screen on while `session` runs, because a locked phone stops broadcasting. */
export function KeepScreenAwake({ session }) {
  const isFocused = useIsFocused();
  return isFocused && session?.state === 'running' ? <WakeLock /> : null;
}
