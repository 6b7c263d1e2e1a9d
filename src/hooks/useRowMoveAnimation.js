import { useEffect, useRef } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { subscribeToPositionRelease } from '../stores/taskStore';

/**
 * Returns a FlashList ref whose rows slide when a completed task moves to Done. A Reanimated
 * layout transition would also animate every recycled row during a scroll.
 */
export function useRowMoveAnimation() {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isMotionReduced) return undefined;
    return subscribeToPositionRelease(() => {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(LayoutAnimation.Presets.easeInEaseOut);
    });
  }, [isMotionReduced]);
  return listRef;
}
