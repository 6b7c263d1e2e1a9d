import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * iOS has no trait for `tab` or `tablist`. VoiceOver reads the children of a `tabbar` as tabs, and
 * view flattening would move them out of it.
 */
export const TAB_LIST_PROPS =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar', collapsable: false } : { role: 'tablist' };

/** Returns the props of a view that displays `message`. iOS ignores them, so it is announced there. */
export function useAlertProps(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  // Text, unlike View, ignores `aria-live`.
  return { role: 'alert', accessibilityLiveRegion: 'polite' };
}
