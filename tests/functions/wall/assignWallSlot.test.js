import { assignWallSlot } from '../../../functions/handlers/wall/assignWallSlot';
import { catchErrorCode } from '../../support/catchErrorCode';
import { setUpTestServer } from '../../support/testServer';
import {
  readOccupiedSlots,
  storeBuild,
  storeFinishedBuild,
  storeHungBuild,
  storePoster,
} from './wallFixtures';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

function fillSlots(slotIndexes) {
  return Promise.all(slotIndexes.map((slotIndex) => storeHungBuild(user, slotIndex)));
}

it('uses slot 0 of an empty wall', async () => {
  const buildId = await storeFinishedBuild(user);

  expect(await assignWallSlot(user, { buildId })).toEqual({
    wallSlots: [
      { id: `${user.userId}_0`, userId: user.userId, slotIndex: 0, buildId, revision: 1 },
    ],
  });
});

// The client SDK encodes an undefined property as null.
it.each([undefined, null])('uses the lowest free slot for slotIndex %p', async (slotIndex) => {
  const [firstId, secondId] = await fillSlots([0, 2]);
  const buildId = await storeFinishedBuild(user);

  await assignWallSlot(user, { buildId, slotIndex });

  expect(await readOccupiedSlots(user)).toEqual({ 0: firstId, 1: buildId, 2: secondId });
});

it('leaves a build in its slot when the request is replayed', async () => {
  const buildId = await storeHungBuild(user, 5);

  expect(await assignWallSlot(user, { buildId })).toMatchObject({
    wallSlots: [{ slotIndex: 5, buildId, revision: 1 }],
  });
});

it('frees the previous slot of a moved build', async () => {
  const buildId = await storeHungBuild(user, 0);

  await assignWallSlot(user, { buildId, slotIndex: 11 });

  expect(await readOccupiedSlots(user)).toEqual({ 11: buildId });
});

it('swaps two builds that are on the wall', async () => {
  const [firstId, secondId] = await fillSlots([0, 7]);

  await assignWallSlot(user, { buildId: secondId, slotIndex: 0 });

  expect(await readOccupiedSlots(user)).toEqual({ 0: secondId, 7: firstId });
});

it('does not reverse a swap when the request is replayed', async () => {
  const [firstId, secondId] = await fillSlots([0, 7]);
  await assignWallSlot(user, { buildId: firstId, slotIndex: 7 });

  await assignWallSlot(user, { buildId: firstId, slotIndex: 7 });

  expect(await readOccupiedSlots(user)).toEqual({ 0: secondId, 7: firstId });
});

it('removes the occupant when the new build was not on the wall', async () => {
  await storeHungBuild(user, 3);
  const buildId = await storeFinishedBuild(user);

  await assignWallSlot(user, { buildId, slotIndex: 3 });

  expect(await readOccupiedSlots(user)).toEqual({ 3: buildId });
});

it('gives concurrent requests different slots', async () => {
  const buildIds = [await storeFinishedBuild(user), await storeFinishedBuild(user)];

  await Promise.all(buildIds.map((buildId) => assignWallSlot(user, { buildId })));

  expect(Object.keys(await readOccupiedSlots(user))).toEqual(['0', '1']);
});

it('accepts a build of a retired poster', async () => {
  await storePoster(server, { active: false });
  const buildId = await storeFinishedBuild(user);

  await assignWallSlot(user, { buildId });

  expect(await readOccupiedSlots(user)).toEqual({ 0: buildId });
});

it('refuses a request without slotIndex on a full wall', async () => {
  await fillSlots([...Array(12).keys()]);
  const buildId = await storeFinishedBuild(user);

  expect(await catchErrorCode(assignWallSlot(user, { buildId }))).toBe('wallFull');
});

it('refuses an unfinished build', async () => {
  const buildId = await storeBuild(user, { placedTiles: [0, 1, 2] });

  expect(await catchErrorCode(assignWallSlot(user, { buildId }))).toBe('buildUnfinished');
});

it("refuses another user's build", async () => {
  const buildId = await storeFinishedBuild(await server.createUser());

  expect(await catchErrorCode(assignWallSlot(user, { buildId }))).toBe('notFound');
});

it('refuses a deleted user', async () => {
  const deletedUser = await server.createUser({ deletedAt: 1 });
  const buildId = await storeFinishedBuild(deletedUser);

  expect(await catchErrorCode(assignWallSlot(deletedUser, { buildId }))).toBe('accountDeleted');
});

it.each([-1, 12, 1.5])('refuses slotIndex %p', async (slotIndex) => {
  const buildId = await storeFinishedBuild(user);

  expect(await catchErrorCode(assignWallSlot(user, { buildId, slotIndex }))).toBe('invalidPayload');
});
