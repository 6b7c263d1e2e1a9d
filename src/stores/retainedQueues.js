// Unsent edits stay on the device after sign-out, for the account's next sign-in.
import { removeStoredQueue } from './accountData';
import { getServices } from './runtime';

const getOwnerKey = (googleSub) => `queueOwner/${googleSub}`;

export function retainQueue({ userId, googleSub }) {
  return getServices().storage.setItem(getOwnerKey(googleSub), userId);
}

/** A Google account that returns with another `userId` was deleted, so its old queue is removed. */
export async function claimRetainedQueue({ userId, googleSub }) {
  const { storage } = getServices();
  const ownerId = await storage.getItem(getOwnerKey(googleSub));
  if (ownerId && ownerId !== userId) await removeStoredQueue(ownerId);
  await storage.removeItem(getOwnerKey(googleSub));
}
