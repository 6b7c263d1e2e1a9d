import { canAffordTile, getMarketItems, getRevealedTiles, predictWallLayout } from './wallState';

const build = { id: 'build-1', posterId: 'pond', tileCost: 2, placedTiles: [0] };

function createTileRequest(tileIndex, buildId = build.id) {
  return { name: 'placeTile', payload: { buildId, tileIndex } };
}

function createSlotRequest(buildId, slotIndex) {
  return { name: 'assignWallSlot', payload: { buildId, slotIndex } };
}

describe('getRevealedTiles', () => {
  it('adds only the pending tiles of the same build', () => {
    const requests = [createTileRequest(3), createTileRequest(2, 'build-2')];

    expect(getRevealedTiles(build, requests)).toEqual([0, 3]);
  });
});

describe('canAffordTile', () => {
  it.each([
    [3, false],
    [4, true],
  ])('with one tile pending, returns for a balance of %i: %s', (blocksBalance, expected) => {
    expect(canAffordTile(build, [createTileRequest(1)], blocksBalance)).toBe(expected);
  });

  it('reserves nothing for a tile whose snapshot preceded its response', () => {
    expect(canAffordTile(build, [createTileRequest(0)], 2)).toBe(true);
  });
});

describe('predictWallLayout', () => {
  const wallSlots = {
    first: { slotIndex: 0, buildId: 'a' },
    third: { slotIndex: 2, buildId: 'b' },
  };
  const predictFirstRow = (...requests) => predictWallLayout(wallSlots, requests).slice(0, 3);

  it('uses the lowest free slot for a request without slotIndex', () => {
    expect(predictFirstRow(createSlotRequest('c', null))).toEqual(['a', 'c', 'b']);
  });

  it('applies requests in order', () => {
    const clearRequest = { name: 'clearWallSlot', payload: { slotIndex: 0 } };

    expect(predictFirstRow(createSlotRequest('a', 2), clearRequest)).toEqual([null, null, 'a']);
  });

  it('does not repeat a swap whose snapshot preceded its response', () => {
    expect(predictFirstRow(createSlotRequest('b', 2))).toEqual(['a', null, 'b']);
  });

  it('ignores a tile request', () => {
    expect(predictFirstRow(createTileRequest(1))).toEqual(['a', null, 'b']);
  });
});

describe('getMarketItems', () => {
  const posters = [
    { id: 'pond', active: true, sortIndex: 1 },
    { id: 'peak', active: true, sortIndex: 0 },
  ];

  it('counts the finished builds of each poster in catalogue order', () => {
    const items = getMarketItems(posters, { activeBuild: null, finishedBuilds: [build, build] });

    expect(items).toMatchObject([
      { poster: { id: 'peak' }, finishedCount: 0 },
      { poster: { id: 'pond' }, finishedCount: 2 },
    ]);
  });
});
