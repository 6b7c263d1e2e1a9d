import { useCallback, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const END_DISTANCE_THRESHOLD = 80;

/**
 * Keeps a FlashList, which takes `listProps`, at its end until the user scrolls up. FlashList's own
 * `autoscrollToBottomThreshold` goes by distance alone, so it stops when the keyboard opens or when
 * a row is added during its animation.
 */
export function useAutoScroll() {
  const listRef = useRef(null);
  const previousOffset = useRef(0);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isMotionReduced = useReducedMotion();

  const scrollToEnd = useCallback(
    () => listRef.current?.scrollToEnd({ animated: !isMotionReduced }),
    [isMotionReduced],
  );

  function trackScrollPosition({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (endDistance <= END_DISTANCE_THRESHOLD) setIsAtEnd(true);
    else if (contentOffset.y < previousOffset.current) setIsAtEnd(false);
    previousOffset.current = contentOffset.y;
  }

  // FlashList's scrollToEnd finishes in a timeout, which throws if the list has unmounted by then.
  function keepEndVisible({ animated }) {
    if (isAtEnd) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated });
  }

  const listProps = {
    ref: listRef,
    onScroll: trackScrollPosition,
    onContentSizeChange: () => keepEndVisible({ animated: !isMotionReduced }),
    onLayout: () => keepEndVisible({ animated: false }),
  };
  return { isAtEnd, scrollToEnd, listProps };
}
