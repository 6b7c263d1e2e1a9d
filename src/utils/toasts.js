import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** `action` is an optional `{label, onPress}`, such as Undo. */
export function showToast(message, action) {
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}
