import { createObjectSchema } from '../../domain/schemas.js';
import { parsePayload } from '../support/parsePayload.js';
import { assertAccountOpen } from '../support/users.js';

/** Lets a device that has nothing to write obtain `serverTimeMs`, which every response carries. */
export async function getServerTime({ db, userId }, payload) {
  parsePayload(createObjectSchema(), payload);
  const user = (await db.doc(`users/${userId}`).get()).data();
  if (user) assertAccountOpen(user);
  return {};
}
