import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 6000;

/** `toast` is `{message, action, expiresAt}`, or null. */
export const useToastStore = create(() => ({ toast: null }));

/** `action` is an optional `{label, onPress, durationMs?}`, such as Undo. */
export function showToast(message, action) {
  const durationMs = action ? (action.durationMs ?? DURATION_WITH_ACTION_MS) : DURATION_MS;
  const expiresAt = Date.now() + durationMs;
  useToastStore.setState({ toast: { message, action, expiresAt } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
