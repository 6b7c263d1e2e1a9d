import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { Keyboard, Platform } from 'react-native';
import { MOTION_DURATION_MS } from './theme';

// iOS cannot present a modal in the same frame in which the previous one is dismissed.
const PRESENTATION_DELAY_MS = Platform.OS === 'ios' ? 50 : 0;

/** Like useIsFocused, which throws on the screens that are outside the navigator. */
function useIsScreenFocused() {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange) => {
      const removers = ['focus', 'blur'].map((type) => navigation?.addListener(type, onChange));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/**
 * Returns whether a mounted sheet's modal is visible. A modal covers every screen, so it is hidden
 * while a notification or a link has opened another screen above its own.
 */
export function useSheetPresentation(initialFocusRef) {
  const isScreenFocused = useIsScreenFocused();
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isScreenFocused) return undefined;
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => setIsPresented(true), PRESENTATION_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      setIsPresented(false);
    };
  }, [isScreenFocused]);

  // On Android, `autoFocus` runs before the modal's window is focusable and opens no keyboard.
  useEffect(() => {
    if (!isPresented || !initialFocusRef) return undefined;
    const timeoutId = setTimeout(() => initialFocusRef.current?.focus(), MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isPresented, initialFocusRef]);

  return isPresented;
}
