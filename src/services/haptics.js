import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const playLightHaptic = () => impactAsync(ImpactFeedbackStyle.Light);
export const playSuccessHaptic = () => notificationAsync(NotificationFeedbackType.Success);
