import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsOffline } from '../../hooks/useSync';
import { useBuilds, useWallActions, useWallLayout } from '../../hooks/useWall';
import { hideToast } from '../../utils/toasts';

/**
 * Returns the build in each slot, the tray's builds (newest first) and the operations on them.
 * `selectedBuild` is one that the user has chosen by a tap and that waits for a slot.
 */
export function useWallArrangement() {
  const { finishedBuilds } = useBuilds();
  const layout = useWallLayout();
  const isEditable = !useIsOffline();
  const { assignSlot, clearSlot } = useWallActions();
  const [selectedBuildId, setSelectedBuildId] = useState(null);
  const findBuild = (buildId) => finishedBuilds.find(({ id }) => id === buildId);
  const clearSelection = () => setSelectedBuildId(null);

  function selectBuild(build) {
    // On a small screen a toast would cover the last row of slots.
    hideToast();
    setSelectedBuildId(build.id);
    AccessibilityInfo.announceForAccessibility(`Choose a spot for ${build.title}`);
  }

  function moveBuild(build, slotIndex) {
    clearSelection();
    if (layout[slotIndex] !== build.id) assignSlot(build.id, slotIndex);
    AccessibilityInfo.announceForAccessibility(`${build.title} is in spot ${slotIndex + 1}`);
  }

  function takeDownBuild(build) {
    if (layout.includes(build.id)) clearSlot(build, layout.indexOf(build.id));
  }

  return {
    slotBuilds: layout.map(findBuild),
    trayBuilds: finishedBuilds.filter(({ id }) => !layout.includes(id)).reverse(),
    selectedBuild: isEditable ? findBuild(selectedBuildId) : undefined,
    isEditable,
    findBuild,
    selectBuild,
    clearSelection,
    moveBuild,
    takeDownBuild,
  };
}
