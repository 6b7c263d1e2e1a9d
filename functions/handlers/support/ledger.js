import { randomUUID } from 'node:crypto';

/**
 * Returns a ledger entry and the user fields that result from it. The caller writes both in one
 * transaction, which keeps `blocksBalance` equal to the ledger sum. `refTitle` is the task or
 * poster title that the Blocks history displays.
 */
export function createBalanceChange(user, { delta, reason, refId, refTitle, createdAt }) {
  const earnedDelta = reason === 'tile_spent' ? 0 : delta;
  return {
    ledgerEntry: { id: randomUUID(), userId: user.id, delta, reason, refId, refTitle, createdAt },
    userFields: {
      blocksBalance: user.blocksBalance + delta,
      blocksEarnedTotal: user.blocksEarnedTotal + earnedDelta,
    },
  };
}
