import { SEARCH_STATUSES } from '../../domain/matching.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { parsePayload } from '../support/parsePayload.js';
import { readActiveUser } from '../support/users.js';
import { removeSearch } from './queueEntries.js';

const payloadSchema = createObjectSchema();

export async function cancelSearch(context, payload) {
  parsePayload(payloadSchema, payload);
  await context.db.runTransaction(async (transaction) => {
    await readActiveUser(transaction, context);
    await removeSearch(transaction, context);
  });
  return { status: SEARCH_STATUSES.idle };
}
