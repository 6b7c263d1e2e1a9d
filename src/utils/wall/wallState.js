import {
  assignLayoutSlot,
  canExchangeBuild,
  clearLayoutSlot,
  findDefaultSlotIndex,
  getWallLayout,
} from '@focus-buddy-do/functions/domain/wall';

// A pending request is `{name, payload}`: a call that the server has not answered yet.

/** Omits a tile that `build` already has, because its snapshot can precede the response. */
function getPendingTiles(build, pendingRequests) {
  return pendingRequests
    .filter(({ name, payload }) => name === 'placeTile' && payload.buildId === build.id)
    .map(({ payload }) => payload.tileIndex)
    .filter((tileIndex) => !build.placedTiles.includes(tileIndex));
}

export function getRevealedTiles(build, pendingRequests) {
  return [...build.placedTiles, ...getPendingTiles(build, pendingRequests)];
}

/** Returns whether `blocksBalance` covers the pending tiles of `build` and one more. */
export function canAffordTile(build, pendingRequests, blocksBalance) {
  return (getPendingTiles(build, pendingRequests).length + 1) * build.tileCost <= blocksBalance;
}

function applySlotRequest(layout, { name, payload: { buildId, slotIndex } }) {
  if (name === 'clearWallSlot') return clearLayoutSlot(layout, slotIndex);
  if (name !== 'assignWallSlot') return layout;
  return assignLayoutSlot(layout, buildId, slotIndex ?? findDefaultSlotIndex(layout, buildId));
}

/** Returns the wall's layout as it will be if the server accepts every pending request. */
export function predictWallLayout(wallSlotsById, pendingRequests) {
  return pendingRequests.reduce(applySlotRequest, getWallLayout(Object.values(wallSlotsById)));
}

/** Returns `{poster, build, finishedCount, isLocked}` for each active poster, in catalogue order. */
export function getMarketItems(posters, { activeBuild, finishedBuilds }) {
  const isLocked = Boolean(activeBuild) && !canExchangeBuild(activeBuild);
  return posters
    .filter((poster) => poster.active)
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map((poster) => ({
      poster,
      build: activeBuild?.posterId === poster.id ? activeBuild : null,
      finishedCount: finishedBuilds.filter(({ posterId }) => posterId === poster.id).length,
      isLocked,
    }));
}
