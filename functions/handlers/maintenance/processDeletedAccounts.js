import { millisecondsInDay } from 'date-fns/constants';
import { propagateDeletion } from '../account/propagateDeletion.js';
import { purgeAccount } from '../account/purgeAccount.js';
import { processQueryResults } from '../support/processQueryResults.js';

// The user document must outlive the user's ID tokens, because callables refuse by `deletedAt`.
const PURGE_DELAY_MS = millisecondsInDay;

async function processDeletedAccount(context, user) {
  const userContext = { ...context, userId: user.id };
  await propagateDeletion(userContext);
  if (context.clock.now() >= user.deletedAt + PURGE_DELAY_MS) await purgeAccount(userContext);
}

/** Completes interrupted deletions, and purges the accounts whose PURGE_DELAY_MS has passed. */
export function processDeletedAccounts(context) {
  const query = context.db.collection('users').where('deletedAt', '>', 0);
  return processQueryResults(query, (snapshot) => processDeletedAccount(context, snapshot.data()));
}
