// Input that has not reached the server stays on the device, for the account's next sign-in.
import { removeStoredCache, removeStoredQueue } from './accountData';
import { listDraftKeys } from './localValues';
import { hasUnsentMessages, OUTBOX_KEY } from './outbox';
import { getServices } from './runtime';

const getOwnerKey = (googleSub) => `queueOwner/${googleSub}`;

/** Returns the keys of the local values that hold drafts or unsent messages. */
export function listUnsentTextKeys() {
  return hasUnsentMessages() ? [...listDraftKeys(), OUTBOX_KEY] : listDraftKeys();
}

export function retainInput({ userId, googleSub }) {
  return getServices().storage.setItem(getOwnerKey(googleSub), userId);
}

/** A Google account that returns with another `userId` was deleted, so its old input is removed. */
export async function claimRetainedInput({ userId, googleSub }) {
  const { storage } = getServices();
  const ownerId = await storage.getItem(getOwnerKey(googleSub));
  if (ownerId && ownerId !== userId) {
    await removeStoredQueue(ownerId);
    await removeStoredCache(ownerId);
  }
  await storage.removeItem(getOwnerKey(googleSub));
}
