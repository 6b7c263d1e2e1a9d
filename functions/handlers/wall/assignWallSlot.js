import { uuidSchema } from '../../domain/ids.js';
import { createObjectSchema } from '../../domain/schemas.js';
import {
  assignLayoutSlot,
  findDefaultSlotIndex,
  getWallLayout,
  WALL_ERROR_CODES,
} from '../../domain/wall.js';
import { createRefusalError } from '../support/errors.js';
import { parsePayload } from '../support/parsePayload.js';
import { readActiveUser } from '../support/users.js';
import { readOwnBuild } from './builds.js';
import { readWallSlots, slotIndexSchema, writeWallLayout } from './wallSlots.js';

const payloadSchema = createObjectSchema({
  buildId: uuidSchema.required(),
  slotIndex: slotIndexSchema.nullable(),
});

/** Hangs a finished build at `slotIndex`, or in the lowest free slot if none is given. */
export async function assignWallSlot(context, payload) {
  const { buildId, slotIndex } = parsePayload(payloadSchema, payload);

  return context.db.runTransaction(async (transaction) => {
    await readActiveUser(transaction, context);
    const build = await readOwnBuild(transaction, context, buildId);
    if (build.state !== 'finished') {
      const message = `Build ${buildId} has state ${build.state}, expected finished`;
      throw createRefusalError(WALL_ERROR_CODES.buildUnfinished, message);
    }

    const storedSlots = await readWallSlots(transaction, context);
    const storedLayout = getWallLayout(storedSlots);
    const targetIndex = slotIndex ?? findDefaultSlotIndex(storedLayout, buildId);
    if (targetIndex === -1) {
      const message = `User ${context.userId} has no free slot for build ${buildId}`;
      throw createRefusalError(WALL_ERROR_CODES.wallFull, message);
    }

    const layout = assignLayoutSlot(storedLayout, buildId, targetIndex);
    return { wallSlots: writeWallLayout(transaction, context, { storedSlots, layout }) };
  });
}
