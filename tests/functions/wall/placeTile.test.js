import { randomUUID } from 'node:crypto';
import { placeTile } from '../../../functions/handlers/wall/placeTile';
import { catchErrorCode } from '../../support/catchErrorCode';
import { setUpTestServer } from '../../support/testServer';
import { storeBuild, storePoster } from './wallFixtures';

const server = setUpTestServer();

/** Stores a user with a 2×2 build at 2 Blocks a tile. */
async function createBuildOwner(userFields, buildFields) {
  const user = await server.createUser({ blocksBalance: 10, blocksEarnedTotal: 10, ...userFields });
  const buildId = await storeBuild(user, buildFields);
  return {
    user,
    buildId,
    requestTile: (tileIndex) => placeTile(user, { buildId, tileIndex }),
    readUser: () => server.readDocument(`users/${user.userId}`),
    readBuild: () => server.readDocument(`builds/${buildId}`),
  };
}

it('stores the placed tile', async () => {
  const { requestTile, readBuild } = await createBuildOwner();

  await requestTile(2);

  expect(await readBuild()).toMatchObject({
    placedTiles: [2],
    state: 'building',
    finishedAt: null,
  });
});

it('debits tileCost from the balance only', async () => {
  const { requestTile, readUser } = await createBuildOwner();

  await requestTile(0);

  expect(await readUser()).toMatchObject({ blocksBalance: 8, blocksEarnedTotal: 10, revision: 1 });
});

it('records the debit in the ledger', async () => {
  const { requestTile, user, buildId } = await createBuildOwner();

  await requestTile(0);

  expect(await server.readCollection('blockLedger')).toMatchObject([
    { userId: user.userId, delta: -2, reason: 'tile_spent', refId: buildId, refTitle: 'Koi Pond' },
  ]);
});

it('returns the changed documents at their new revisions', async () => {
  const { requestTile } = await createBuildOwner();

  expect(await requestTile(1)).toMatchObject({
    build: { placedTiles: [1], revision: 2 },
    user: { blocksBalance: 8, revision: 1 },
  });
});

it.each(['syncedAt', 'fieldEdits'])('omits %s from the returned user', async (field) => {
  const { requestTile } = await createBuildOwner({ fieldEdits: {} });

  const firstResponse = await requestTile(0);
  const replayResponse = await requestTile(0);

  expect(firstResponse.user).not.toHaveProperty(field);
  expect(replayResponse.user).not.toHaveProperty(field);
});

it('finishes the build with its last tile', async () => {
  const { requestTile, readBuild } = await createBuildOwner({}, { placedTiles: [3, 0, 2] });
  server.clock.setTime('2027-01-13T08:00:00Z');

  await requestTile(1);

  expect(await readBuild()).toMatchObject({
    state: 'finished',
    finishedAt: Date.parse('2027-01-13T08:00:00Z'),
  });
});

it('refuses a tile that costs more than the balance', async () => {
  const { requestTile, readUser } = await createBuildOwner({ blocksBalance: 1 });

  expect(await catchErrorCode(requestTile(0))).toBe('insufficientBalance');
  expect(await readUser()).toHaveProperty('blocksBalance', 1);
});

it('accepts a replay of the last tile after it emptied the balance', async () => {
  const { requestTile } = await createBuildOwner({ blocksBalance: 2 }, { placedTiles: [0, 1, 2] });
  await requestTile(3);

  expect(await requestTile(3)).toMatchObject({
    build: { placedTiles: [0, 1, 2, 3], state: 'finished' },
    user: { blocksBalance: 0 },
  });
});

it('keeps the copied terms after the operator changes the poster', async () => {
  const { requestTile } = await createBuildOwner({}, { placedTiles: [0, 1, 2] });
  await storePoster(server, { cols: 4, tileCost: 9, active: false });

  expect(await requestTile(3)).toMatchObject({
    build: { state: 'finished' },
    user: { blocksBalance: 8 },
  });
});

describe('concurrent requests', () => {
  it('charges once for the same tile', async () => {
    const { requestTile, readUser } = await createBuildOwner();

    await Promise.all([0, 0].map(requestTile));

    expect(await readUser()).toHaveProperty('blocksBalance', 8);
  });

  it('places every distinct tile', async () => {
    const { requestTile, readBuild } = await createBuildOwner();

    await Promise.all([0, 3].map(requestTile));

    expect((await readBuild()).placedTiles.sort()).toEqual([0, 3]);
  });

  it('never spends more than the balance', async () => {
    const { requestTile, readUser, readBuild } = await createBuildOwner({ blocksBalance: 5 });

    await Promise.allSettled([0, 1, 2, 3].map(requestTile));

    expect(await readUser()).toHaveProperty('blocksBalance', 1);
    expect((await readBuild()).placedTiles).toHaveLength(2);
    expect(await server.readCollection('blockLedger')).toMatchObject([
      { delta: -2 },
      { delta: -2 },
    ]);
  });
});

it.each([-1, 4, 0.5, '1', undefined])('refuses tileIndex %p', async (tileIndex) => {
  const { requestTile } = await createBuildOwner();

  expect(await catchErrorCode(requestTile(tileIndex))).toBe('invalidPayload');
});

it("refuses another user's build", async () => {
  const { buildId } = await createBuildOwner();
  const otherUser = await server.createUser({ blocksBalance: 10 });

  const request = placeTile(otherUser, { buildId, tileIndex: 0 });

  expect(await catchErrorCode(request)).toBe('notFound');
});

it('refuses an unknown build', async () => {
  const request = placeTile(await server.createUser(), { buildId: randomUUID(), tileIndex: 0 });

  expect(await catchErrorCode(request)).toBe('notFound');
});

it('refuses a deleted user', async () => {
  const { requestTile } = await createBuildOwner({ deletedAt: 1 });

  expect(await catchErrorCode(requestTile(0))).toBe('accountDeleted');
});
