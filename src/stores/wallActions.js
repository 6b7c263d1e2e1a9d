import { findDefaultSlotIndex, getTileCount } from '@focus-buddy-do/functions/domain/wall';
import { playLightHaptic, playSuccessHaptic } from '../services/haptics';
import { createId } from '../services/ids';
import { hideToast, showToast } from '../utils/toasts';
import { canAffordTile, getRevealedTiles, predictWallLayout } from '../utils/wall/wallState';
import { getProfile, useDocumentStore } from './documentStore';
import { enqueueWallRequest, getPendingRequests, WALL_ERROR_MESSAGES } from './wallRequestStore';

/** Resolves to whether the build was started. */
function startBuild(posterId) {
  return enqueueWallRequest('startBuild', { buildId: createId(), posterId });
}

/**
 * Returns false if the balance does not cover the tile. Reads the stores, not rendered props,
 * because several taps can arrive before the next render.
 */
function placeTile(buildId, tileIndex) {
  const build = useDocumentStore.getState().builds[buildId];
  const revealedTiles = getRevealedTiles(build, getPendingRequests());
  if (revealedTiles.includes(tileIndex)) return true;
  if (!canAffordTile(build, getPendingRequests(), getProfile().blocksBalance)) return false;

  if (revealedTiles.length + 1 === getTileCount(build)) playSuccessHaptic();
  else playLightHaptic();
  enqueueWallRequest('placeTile', { buildId, tileIndex });
  return true;
}

/** Hangs the build in the lowest free slot. The server picks it, so no poster is ever displaced. */
function hangBuild(buildId) {
  const layout = predictWallLayout(useDocumentStore.getState().wallSlots, getPendingRequests());
  if (findDefaultSlotIndex(layout, buildId) === -1) showToast(WALL_ERROR_MESSAGES.wallFull);
  else assignSlot(buildId, null);
}

function assignSlot(buildId, slotIndex) {
  // An Undo from before this change could displace the poster that now takes its slot.
  hideToast();
  playLightHaptic();
  enqueueWallRequest('assignWallSlot', { buildId, slotIndex });
}

function clearSlot(build, slotIndex) {
  playLightHaptic();
  enqueueWallRequest('clearWallSlot', { slotIndex });
  showToast(`Took down ${build.title}`, {
    label: 'Undo',
    onPress: () => assignSlot(build.id, slotIndex),
  });
}

export const wallActions = { startBuild, placeTile, hangBuild, assignSlot, clearSlot };
