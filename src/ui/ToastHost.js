import { useEffect } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { hideToast, useToastStore } from '../utils/toasts';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { createThemedStyles, MOTION_DURATION_MS, RADIUS, SPACING } from './theme';
import { useToastClearance } from './toastClearance';
import { useBottomPadding } from './useBottomPadding';

// Clears the tab bar, a composer or a footer button.
const BOTTOM_BAR_HEIGHT = 72;

// Toast.show addresses the instance that rendered last, so only one is mounted at a time.
const useHostStore = create(() => ({ sheetHostCount: 0 }));

function addToSheetHostCount(amount) {
  useHostStore.setState(({ sheetHostCount }) => ({ sheetHostCount: sheetHostCount + amount }));
}

function ToastMessage({ message, action }) {
  const styles = useStyles();

  function runAction() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={styles.toast}>
      <Text variant="callout" weight="semibold" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color="inverseAccent" onPress={runAction} />}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader could still activate its action.
const toastConfig = {
  message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} />,
};

function ActiveToast(positionProps) {
  const { toast } = useToastStore();
  const duration = useReducedMotion() ? 0 : MOTION_DURATION_MS;

  useEffect(() => {
    if (!toast) Toast.hide();
    else Toast.show({ props: toast, visibilityTime: toast.expiresAt - Date.now() });
  }, [toast]);

  return (
    <Toast
      config={toastConfig}
      type="message"
      avoidKeyboard={false}
      animationConfig={{ type: 'timing', duration }}
      onHide={hideToast}
      {...positionProps}
    />
  );
}

/** Displays the messages of showToast while no sheet is open. */
export function ToastHost() {
  const { paddingBottom } = useBottomPadding();
  const clearance = useToastClearance();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const { sheetHostCount } = useHostStore();
  useEffect(() => hideToast, []);

  if (sheetHostCount > 0) return null;
  const bottomOffset = Math.max(paddingBottom, keyboardHeight) + BOTTOM_BAR_HEIGHT + clearance;
  return <ActiveToast position="bottom" bottomOffset={bottomOffset} />;
}

/** Replaces ToastHost inside a sheet's modal, which covers it. The top is clear of the buttons. */
export function SheetToastHost() {
  const topOffset = useSafeAreaInsets().top + SPACING.md;
  useEffect(() => {
    addToSheetHostCount(1);
    return () => addToSheetHostCount(-1);
  }, []);
  return <ActiveToast position="top" topOffset={topOffset} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 48,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
