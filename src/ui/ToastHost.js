import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { hideToast } from '../utils/toasts';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { createThemedStyles, RADIUS, SPACING } from './theme';
import { useToastClearance } from './toastClearance';
import { useBottomPadding } from './useBottomPadding';

// Clears the tab bar, a composer or a footer button.
const BOTTOM_BAR_HEIGHT = 72;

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
  message: ({ isVisible, text1, props }) =>
    isVisible && <ToastMessage message={text1} action={props.action} />,
};

/** Displays the messages of showToast. */
export function ToastHost() {
  const { paddingBottom } = useBottomPadding();
  const clearance = useToastClearance();
  // The library avoids the keyboard only on iOS, and an edge-to-edge Android window is not resized.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(paddingBottom, keyboardHeight) + BOTTOM_BAR_HEIGHT + clearance}
    />
  );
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
