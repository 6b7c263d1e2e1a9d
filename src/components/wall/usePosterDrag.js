import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { findSlotIndexAt, getRectCenter } from '../../utils/wall/wallGeometry';

const LIFT_TIMING = { duration: 160 };

/**
 * Tracks the drag of one poster in the board's coordinates. `onDrop(buildId, {slotIndex, isOnTray})`
 * receives a `slotIndex` of -1 outside the slots. The tray is everything below `trayTop`.
 */
export function usePosterDrag({ slotBuilds, slotRects, trayTop, onDrop }) {
  const [draggedBuildId, setDraggedBuildId] = useState(null);
  // The build of the active gesture, read on the UI thread to ignore a second pointer.
  const activeBuildId = useSharedValue(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const restPoint = useSharedValue({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);
  const hoveredSlotIndex = useSharedValue(-1);

  const endDrag = useCallback(() => {
    'worklet';
    activeBuildId.set(null);
    hoveredSlotIndex.set(-1);
    liftProgress.set(
      withTiming(0, LIFT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setDraggedBuildId, null);
      }),
    );
  }, [activeBuildId, hoveredSlotIndex, liftProgress]);

  // A reverted request or another device can move the dragged poster, whose gesture then never ends.
  const layoutKey = slotBuilds.map((build) => build?.id).join();
  useEffect(() => {
    if (activeBuildId.get() !== null) scheduleOnUI(endDrag);
  }, [layoutKey, activeBuildId, endDrag]);

  /** `getSourceRect` is a worklet that returns the bounds of the view that has the gesture. */
  function createDragGesture(buildId, getSourceRect) {
    function trackPointer({ x, y }) {
      'worklet';
      if (activeBuildId.get() !== buildId) return;
      const sourceRect = getSourceRect();
      const point = { x: sourceRect.x + x, y: sourceRect.y + y };
      pointer.set(point);
      hoveredSlotIndex.set(findSlotIndexAt(slotRects, point));
    }

    function startDrag(event) {
      'worklet';
      if (activeBuildId.get() !== null) return;
      activeBuildId.set(buildId);
      trackPointer(event);
      restPoint.set(getRectCenter(getSourceRect()));
      liftProgress.set(withTiming(1, LIFT_TIMING));
      scheduleOnRN(setDraggedBuildId, buildId);
    }

    function dropPoster(event, isCompleted) {
      'worklet';
      if (activeBuildId.get() !== buildId) return;
      if (isCompleted) {
        trackPointer(event);
        const slotIndex = hoveredSlotIndex.get();
        const isOnTray = pointer.get().y > trayTop;
        if (isOnTray) restPoint.set(pointer.get());
        if (slotIndex !== -1) restPoint.set(getRectCenter(slotRects[slotIndex]));
        scheduleOnRN(onDrop, buildId, { slotIndex, isOnTray });
      }
      endDrag();
    }

    return Gesture.Pan().maxPointers(1).onStart(startDrag).onUpdate(trackPointer).onEnd(dropPoster);
  }

  return { draggedBuildId, pointer, restPoint, liftProgress, hoveredSlotIndex, createDragGesture };
}
