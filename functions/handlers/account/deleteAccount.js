import { string } from 'yup';
import { DELETE_CONFIRMATION } from '../../domain/accounts.js';
import { createUserDocument } from '../../domain/profiles.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { parsePayload } from '../support/parsePayload.js';
import { getRevisionFields } from '../support/revisions.js';
import { assertActiveUser } from '../support/users.js';
import { propagateDeletion } from './propagateDeletion.js';

const payloadSchema = createObjectSchema({
  confirmation: string().oneOf([DELETE_CONFIRMATION]).required(),
});

const CLEARED_PROFILE = {
  googleSub: null,
  displayName: null,
  avatarUrl: null,
  topics: [],
  // A device that has not yet signed out still formats dates with this value.
  timezone: 'UTC',
  discoverable: false,
};

/** A caller without a profile also gets a deleted document, which makes createProfile refuse. */
async function markUserDeleted(transaction, { db, clock, userId }) {
  const snapshot = await transaction.get(db.doc(`users/${userId}`));
  const user = snapshot.data() ?? createUserDocument({ id: userId, createdAt: clock.now() });
  if (user.deletedAt) return;
  // Deleting a disabled Auth user would let the same Google account register again.
  assertActiveUser(user);
  transaction.set(snapshot.ref, {
    ...user,
    ...CLEARED_PROFILE,
    deletedAt: clock.now(),
    ...getRevisionFields(user),
  });
}

/** May be repeated. Once `deletedAt` is stored, runMaintenance completes any step that fails. */
export async function deleteAccount(context, payload) {
  parsePayload(payloadSchema, payload);
  await context.db.runTransaction((transaction) => markUserDeleted(transaction, context));
  await propagateDeletion(context);
  return {};
}
