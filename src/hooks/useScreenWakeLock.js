export { useScreenWakeLock } from '../services/keepAwake';
