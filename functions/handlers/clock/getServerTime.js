import { createObjectSchema } from '../../domain/schemas.js';
import { parsePayload } from '../support/parsePayload.js';
import { assertActiveUser } from '../support/users.js';

const payloadSchema = createObjectSchema();

/** Lets a device that has nothing to write obtain `serverTimeMs`, which every response carries. */
export async function getServerTime({ db, userId }, payload) {
  parsePayload(payloadSchema, payload);
  const user = (await db.doc(`users/${userId}`).get()).data();
  if (user) assertActiveUser(user);
  return {};
}
