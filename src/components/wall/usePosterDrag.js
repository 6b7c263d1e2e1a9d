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
  // The build under the finger, read on the UI thread to ignore a second finger's gesture.
  const heldBuildId = useSharedValue(null);
  const pointer = useSharedValue({ x: 0, y: 0 });
  const restPoint = useSharedValue({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);
  const hoveredSlotIndex = useSharedValue(-1);

  const endDrag = useCallback(() => {
    'worklet';
    heldBuildId.set(null);
    hoveredSlotIndex.set(-1);
    liftProgress.set(
      withTiming(0, LIFT_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setDraggedBuildId, null);
      }),
    );
  }, [heldBuildId, hoveredSlotIndex, liftProgress]);

  // A reverted request or another device can move the held poster, whose gesture then never ends.
  const layoutKey = slotBuilds.map((build) => build?.id).join();
  useEffect(() => {
    if (heldBuildId.get() !== null) scheduleOnUI(endDrag);
  }, [layoutKey, heldBuildId, endDrag]);

  /** `getSourceRect` is a worklet that returns the bounds of the view that has the gesture. */
  function createDragGesture(buildId, getSourceRect) {
    function trackPointer({ x, y }) {
      'worklet';
      if (heldBuildId.get() !== buildId) return;
      const sourceRect = getSourceRect();
      const point = { x: sourceRect.x + x, y: sourceRect.y + y };
      pointer.set(point);
      hoveredSlotIndex.set(findSlotIndexAt(slotRects, point));
    }

    function liftPoster(event) {
      'worklet';
      if (heldBuildId.get() !== null) return;
      heldBuildId.set(buildId);
      trackPointer(event);
      restPoint.set(getRectCenter(getSourceRect()));
      liftProgress.set(withTiming(1, LIFT_TIMING));
      scheduleOnRN(setDraggedBuildId, buildId);
    }

    function releasePoster(event, isCompleted) {
      'worklet';
      if (heldBuildId.get() !== buildId) return;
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

    return Gesture.Pan()
      .maxPointers(1)
      .onStart(liftPoster)
      .onUpdate(trackPointer)
      .onEnd(releasePoster);
  }

  return { draggedBuildId, pointer, restPoint, liftProgress, hoveredSlotIndex, createDragGesture };
}
