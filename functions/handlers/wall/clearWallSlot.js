import { createObjectSchema } from '../../domain/schemas.js';
import { clearLayoutSlot, getWallLayout } from '../../domain/wall.js';
import { parsePayload } from '../support/parsePayload.js';
import { readActiveUser } from '../support/users.js';
import { readWallSlots, slotIndexSchema, writeWallLayout } from './wallSlots.js';

const payloadSchema = createObjectSchema({ slotIndex: slotIndexSchema.required() });

/** Frees the caller's slot `slotIndex`. Its build stays finished and can be hung again. */
export async function clearWallSlot(context, payload) {
  const { slotIndex } = parsePayload(payloadSchema, payload);

  return context.db.runTransaction(async (transaction) => {
    await readActiveUser(transaction, context);
    const storedSlots = await readWallSlots(transaction, context);
    const layout = clearLayoutSlot(getWallLayout(storedSlots), slotIndex);
    return { wallSlots: writeWallLayout(transaction, context, { storedSlots, layout }) };
  });
}
