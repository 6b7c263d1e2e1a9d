import { randomUUID } from 'node:crypto';
import { createMatchDocument } from '../../domain/matches.js';
import {
  findArrivalOrderPartner,
  isCandidate,
  POLL_TIMEOUT_MS,
  SEARCH_STATUSES,
} from '../../domain/matching.js';
import { runOptimisticTransaction } from '../support/optimisticTransactions.js';
import { getEntryReference } from './queueEntries.js';
import { readMatchableUsers } from './searchEligibility.js';

/** Returns the entries that are searching on `topic`, oldest first. */
async function readLiveEntries(transaction, { db, clock }, topic) {
  const { docs } = await transaction.get(
    db
      .collection('matchQueue')
      .where('topic', '==', topic)
      .where('status', '==', SEARCH_STATUSES.searching)
      .where('polledAt', '>', clock.now() - POLL_TIMEOUT_MS),
  );
  return docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.enqueuedAt - second.enqueuedAt);
}

function createPendingMatch(transaction, { db, clock }, { users, topic }) {
  const match = createMatchDocument({ id: randomUUID(), users, topic, createdAt: clock.now() });
  transaction.create(db.doc(`matches/${match.id}`), match);
  for (const userId of match.memberIds) {
    transaction.update(getEntryReference(db, userId), {
      status: SEARCH_STATUSES.pending,
      matchId: match.id,
    });
  }
}

/**
 * Returns the candidates oldest first. Concurrent searchers would all retry on the same oldest
 * entry and form one pair a round, so a retry starts with the partner that arrival order assigns.
 */
function listCandidates(entries, ownEntry, { nowMs, isRetry }) {
  const candidates = entries.filter((entry) => isCandidate(ownEntry, entry, nowMs));
  const assignedEntry = isRetry && findArrivalOrderPartner(entries, ownEntry, nowMs);
  return assignedEntry ? [...new Set([assignedEntry, ...candidates])] : candidates;
}

async function pairCaller(transaction, context, { topic, isRetry }) {
  const { db, clock, userId } = context;
  const entries = await readLiveEntries(transaction, context, topic);
  const ownEntry = entries.find((entry) => entry.userId === userId);
  if (!ownEntry) return;

  for (const candidate of listCandidates(entries, ownEntry, { nowMs: clock.now(), isRetry })) {
    const users = await readMatchableUsers(transaction, db, [candidate.userId, userId]);
    if (users) {
      createPendingMatch(transaction, context, { users, topic });
      return;
    }
  }
}

function getSearchState(entry) {
  if (!entry) return { status: SEARCH_STATUSES.idle };
  const { status, matchId, enqueuedAt } = entry;
  if (status === SEARCH_STATUSES.searching) return { status, enqueuedAt };
  return matchId ? { status, matchId } : { status };
}

/** Tries to pair the caller if they are searching, and returns their search state. */
export async function advanceSearch(context) {
  const { db, userId } = context;
  const entryReference = getEntryReference(db, userId);
  const entry = (await entryReference.get()).data();
  if (entry?.status !== SEARCH_STATUSES.searching) return getSearchState(entry);
  try {
    await runOptimisticTransaction(db, (transaction, { isRetry }) =>
      pairCaller(transaction, context, { topic: entry.topic, isRetry }),
    );
  } catch (error) {
    // Other searchers took each candidate first. The caller stays queued for the next poll.
    if (error.code !== 'aborted') throw error;
  }
  return getSearchState((await entryReference.get()).data());
}
