export const WALL_COLUMN_COUNT = 3;
export const WALL_ROW_COUNT = 4;
export const WALL_SLOT_COUNT = WALL_COLUMN_COUNT * WALL_ROW_COUNT;

/** The `errorCode` values with which the Wall's callables refuse a request. */
export const WALL_ERROR_CODES = {
  posterUnavailable: 'posterUnavailable',
  buildIdConflict: 'buildIdConflict',
  buildInProgress: 'buildInProgress',
  insufficientBalance: 'insufficientBalance',
  buildUnfinished: 'buildUnfinished',
  wallFull: 'wallFull',
};

/** Accepts a poster or a build. Tile indexes run row by row from the top left. */
export function getTileCount({ cols, rows }) {
  return cols * rows;
}

/** Returns the Blocks that all tiles of a poster or a build cost together. */
export function getTotalCost(posterOrBuild) {
  return getTileCount(posterOrBuild) * posterOrBuild.tileCost;
}

/** Copies the poster's terms, so that a later catalogue edit cannot change a started build. */
export function createBuildDocument({ id, userId, poster, createdAt }) {
  return {
    id,
    userId,
    posterId: poster.id,
    title: poster.title,
    cols: poster.cols,
    rows: poster.rows,
    tileCost: poster.tileCost,
    placedTiles: [],
    state: 'building',
    createdAt,
    finishedAt: null,
    revision: 1,
  };
}

/** Selecting another poster may replace a build on which nothing has been spent. */
export function canExchangeBuild(build) {
  return build.placedTiles.length === 0;
}

/** Returns `build` with the unplaced tile `tileIndex` added, finished if that was the last one. */
export function addPlacedTile(build, tileIndex, placedAt) {
  const placedTiles = [...build.placedTiles, tileIndex];
  if (placedTiles.length < getTileCount(build)) return { ...build, placedTiles };
  return { ...build, placedTiles, state: 'finished', finishedAt: placedAt };
}

/** Returns the wall's layout: the build id at each slot index, or null where the slot is free. */
export function getWallLayout(wallSlots) {
  const layout = Array(WALL_SLOT_COUNT).fill(null);
  for (const { slotIndex, buildId } of wallSlots) layout[slotIndex] = buildId;
  return layout;
}

/** Returns the index at which `buildId` hangs, else the lowest free one, else -1 (a full wall). */
export function findDefaultSlotIndex(layout, buildId) {
  return layout.includes(buildId) ? layout.indexOf(buildId) : layout.indexOf(null);
}

/**
 * Returns `layout` with `buildId` at `slotIndex`. The previous occupant moves to the slot that
 * `buildId` left, or off the wall if `buildId` was not on it.
 */
export function assignLayoutSlot(layout, buildId, slotIndex) {
  return layout.map((occupantId, index) => {
    if (index === slotIndex) return buildId;
    return occupantId === buildId ? layout[slotIndex] : occupantId;
  });
}

export function clearLayoutSlot(layout, slotIndex) {
  return layout.map((occupantId, index) => (index === slotIndex ? null : occupantId));
}
