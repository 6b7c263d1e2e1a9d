import { useNotifications } from '../../hooks/useNotifications';

export function NotificationEffects() {
  useNotifications();
  return null;
}
