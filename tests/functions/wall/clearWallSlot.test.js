import { assignWallSlot } from '../../../functions/handlers/wall/assignWallSlot';
import { clearWallSlot } from '../../../functions/handlers/wall/clearWallSlot';
import { catchErrorCode } from '../../support/catchErrorCode';
import { setUpTestServer } from '../../support/testServer';
import { readOccupiedSlots, storeHungBuild } from './wallFixtures';

const server = setUpTestServer();
let user;

beforeEach(async () => {
  user = await server.createUser();
});

it('frees only the requested slot', async () => {
  await storeHungBuild(user, 0);
  const secondId = await storeHungBuild(user, 1);

  await clearWallSlot(user, { slotIndex: 0 });

  expect(await readOccupiedSlots(user)).toEqual({ 1: secondId });
});

it('returns the freed slot at its new revision', async () => {
  await storeHungBuild(user, 4);

  expect(await clearWallSlot(user, { slotIndex: 4 })).toMatchObject({
    wallSlots: [{ slotIndex: 4, buildId: null, revision: 2 }],
  });
});

it('lets the build be assigned again', async () => {
  const buildId = await storeHungBuild(user, 0);
  await clearWallSlot(user, { slotIndex: 0 });

  expect(await assignWallSlot(user, { buildId })).toMatchObject({
    wallSlots: [{ slotIndex: 0, buildId, revision: 3 }],
  });
});

it("leaves another user's slot unchanged", async () => {
  const buildId = await storeHungBuild(user, 0);

  await clearWallSlot(await server.createUser(), { slotIndex: 0 });

  expect(await readOccupiedSlots(user)).toEqual({ 0: buildId });
});

it('refuses a deleted user', async () => {
  const deletedUser = await server.createUser({ deletedAt: 1 });

  expect(await catchErrorCode(clearWallSlot(deletedUser, { slotIndex: 0 }))).toBe('accountDeleted');
});

it('refuses a payload without slotIndex', async () => {
  expect(await catchErrorCode(clearWallSlot(user, {}))).toBe('invalidPayload');
});
