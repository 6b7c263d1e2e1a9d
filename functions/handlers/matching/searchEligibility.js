import { MATCH_ERROR_CODES, MAX_ACTIVE_MATCH_COUNT } from '../../domain/matches.js';
import { createRefusalError } from '../support/errors.js';
import { readActiveUser } from '../support/users.js';
import { readActivePartnerIds } from './matchQueries.js';

export function createMatchLimitError(userId) {
  const message = `User ${userId} has ${MAX_ACTIVE_MATCH_COUNT} active matches`;
  return createRefusalError(MATCH_ERROR_CODES.matchLimit, message);
}

/**
 * Returns the error that says why the caller may not search, or null. The transaction is read-only
 * so that a poll takes no lock on the caller's conversations.
 */
export function findSearchRefusal(context) {
  const { db, userId } = context;
  return db.runTransaction(
    async (transaction) => {
      const user = await readActiveUser(transaction, context);
      if (!user.discoverable) {
        const message = `User ${userId} has discoverable set to false`;
        return createRefusalError(MATCH_ERROR_CODES.notDiscoverable, message);
      }
      const partnerIds = await readActivePartnerIds(transaction, db, userId);
      return partnerIds.length >= MAX_ACTIVE_MATCH_COUNT ? createMatchLimitError(userId) : null;
    },
    { readOnly: true },
  );
}
