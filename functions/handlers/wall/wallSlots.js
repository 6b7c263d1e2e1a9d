import { number } from 'yup';
import { getWallLayout, WALL_SLOT_COUNT } from '../../domain/wall.js';

export const slotIndexSchema = number().integer().min(0).lessThan(WALL_SLOT_COUNT);

/** A slot that has never held a build has no document. */
export async function readWallSlots(transaction, { db, userId }) {
  const { docs } = await transaction.get(db.collection('wallSlots').where('userId', '==', userId));
  return docs.map((snapshot) => snapshot.data());
}

/**
 * Writes the slots in which `layout` differs from `storedSlots`. Returns all of the user's slot
 * documents, so that the response to a replayed request is as complete as the first.
 */
export function writeWallLayout(transaction, { db, userId }, { storedSlots, layout }) {
  const storedLayout = getWallLayout(storedSlots);
  const slotsByIndex = new Map(storedSlots.map((slot) => [slot.slotIndex, slot]));

  for (const [slotIndex, buildId] of layout.entries()) {
    if (buildId === storedLayout[slotIndex]) continue;
    const revision = (slotsByIndex.get(slotIndex)?.revision ?? 0) + 1;
    const slot = { id: `${userId}_${slotIndex}`, userId, slotIndex, buildId, revision };
    transaction.set(db.doc(`wallSlots/${slot.id}`), slot);
    slotsByIndex.set(slotIndex, slot);
  }
  return [...slotsByIndex.values()];
}
