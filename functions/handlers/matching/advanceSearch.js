import { randomUUID } from 'node:crypto';
import { createMatchDocument, MAX_ACTIVE_MATCH_COUNT } from '../../domain/matches.js';
import { isCandidate, POLL_TIMEOUT_MS, SEARCH_STATUSES } from '../../domain/matching.js';
import { awaitConditionalWrite } from '../support/preconditions.js';
import { readActiveUser } from '../support/users.js';
import { isPairBlocked, readActivePartnerIds } from './matchQueries.js';
import { getEntryReference } from './queueEntries.js';

// Bounds the work of one request. The next poll tries again.
const MAX_PAIRING_ATTEMPT_COUNT = 10;

/** Returns the snapshots of the entries that are searching on `topic`, oldest first. */
async function readLiveEntries(transaction, { db, clock }, topic) {
  const { docs } = await transaction.get(
    db
      .collection('matchQueue')
      .where('topic', '==', topic)
      .where('status', '==', SEARCH_STATUSES.searching)
      .where('polledAt', '>', clock.now() - POLL_TIMEOUT_MS),
  );
  return docs.toSorted((first, second) => first.get('enqueuedAt') - second.get('enqueuedAt'));
}

/** Returns the users and entry snapshots of the oldest eligible candidate and the caller. */
async function findPair(transaction, context, topic) {
  const { db, clock, userId } = context;
  const snapshots = await readLiveEntries(transaction, context, topic);
  const ownSnapshot = snapshots.find(({ id }) => id === userId);
  if (!ownSnapshot) return null;

  for (const snapshot of snapshots) {
    if (!isCandidate(ownSnapshot.data(), snapshot.data(), clock.now())) continue;
    const [user, candidateSnapshot, partnerIds, isBlocked] = await Promise.all([
      readActiveUser(transaction, context),
      transaction.get(db.doc(`users/${snapshot.id}`)),
      readActivePartnerIds(transaction, db, snapshot.id),
      isPairBlocked(transaction, db, [userId, snapshot.id]),
    ]);
    if (isBlocked || !candidateSnapshot.get('discoverable')) continue;
    if (partnerIds.includes(userId) || partnerIds.length >= MAX_ACTIVE_MATCH_COUNT) continue;
    return { users: [candidateSnapshot.data(), user], entrySnapshots: [snapshot, ownSnapshot] };
  }
  return null;
}

// Concurrent searchers all select the oldest entry. Read-write transactions would deadlock on it
// and back off for seconds, whereas a failed precondition is reported at once.
function commitPair({ db, clock }, { users, entrySnapshots }, topic) {
  const match = createMatchDocument({ id: randomUUID(), users, topic, createdAt: clock.now() });
  const entryFields = { status: SEARCH_STATUSES.pending, matchId: match.id };
  const batch = db.batch().create(db.doc(`matches/${match.id}`), match);
  for (const { ref, updateTime } of entrySnapshots) {
    batch.update(ref, entryFields, { lastUpdateTime: updateTime });
  }
  return awaitConditionalWrite(batch.commit());
}

async function pairCaller(context, topic) {
  for (let attemptIndex = 0; attemptIndex < MAX_PAIRING_ATTEMPT_COUNT; attemptIndex += 1) {
    const pair = await context.db.runTransaction(
      (transaction) => findPair(transaction, context, topic),
      { readOnly: true },
    );
    if (!pair || (await commitPair(context, pair, topic))) return;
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
  const entryReference = getEntryReference(context.db, context.userId);
  const entry = (await entryReference.get()).data();
  if (entry?.status !== SEARCH_STATUSES.searching) return getSearchState(entry);
  await pairCaller(context, entry.topic);
  return getSearchState((await entryReference.get()).data());
}
