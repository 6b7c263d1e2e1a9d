import { createUserDocument, newProfileSchema } from '../../domain/profiles.js';
import { createRefusalError } from '../support/errors.js';
import { omitServerFields } from '../support/omitServerFields.js';
import { parsePayload } from '../support/parsePayload.js';
import { getRevisionFields } from '../support/revisions.js';
import { readActiveUser } from '../support/users.js';

/** Creates the caller's user document. A repeated call returns the stored one unchanged. */
export async function createProfile(context, payload) {
  const { db, clock, userId, token } = context;
  const fields = parsePayload(newProfileSchema, payload);
  const googleSub = token.firebase.identities?.['google.com']?.[0];
  if (!googleSub) {
    throw createRefusalError('googleAccountRequired', `User ${userId} has no google.com identity`);
  }

  const user = await db.runTransaction(async (transaction) => {
    const userReference = db.doc(`users/${userId}`);
    if ((await transaction.get(userReference)).exists) return readActiveUser(transaction, context);

    const document = createUserDocument({ id: userId, googleSub, fields, createdAt: clock.now() });
    const newUser = { ...document, ...getRevisionFields(document) };
    transaction.create(userReference, newUser);
    return newUser;
  });
  return { user: omitServerFields(user) };
}
