import { requestNotificationPermission, useNotificationStore } from '../stores/notificationStore';
import { profileActions } from '../stores/profileActions';
import { getServices } from '../stores/runtime';
import { useProfile } from './useProfile';

const openSystemSettings = () => getServices().push.openSettings();

/** Returns `{isOn, onChange}` for each toggle. A toggle is on only if the system permits it. */
export function useNotificationSettings() {
  const profile = useProfile();
  const { permission } = useNotificationStore();

  function createToggle(field) {
    return {
      isOn: permission === 'granted' && profile[field],
      onChange(isOn) {
        if (profile[field] !== isOn) profileActions.updateProfile({ [field]: isOn });
        if (permission === 'undetermined') requestNotificationPermission();
        if (permission === 'denied') openSystemSettings();
      },
    };
  }

  return {
    reminderToggle: createToggle('notifyReminders'),
    chatToggle: createToggle('notifyChat'),
    isDenied: permission === 'denied',
    openSystemSettings,
  };
}
