import { documentIdSchema } from '../../domain/ids.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { readConversation } from '../matching/matchQueries.js';
import { parsePayload } from '../support/parsePayload.js';
import { closeMatch } from './closeMatch.js';

const payloadSchema = createObjectSchema({ matchId: documentIdSchema.required() });

export async function endMatch(context, payload) {
  const { matchId } = parsePayload(payloadSchema, payload);
  await context.db.runTransaction(
    (transaction) => readConversation(transaction, context, matchId),
    { readOnly: true },
  );
  await closeMatch(context, matchId);
  return {};
}
