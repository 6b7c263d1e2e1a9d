import { setTimeout as delay } from 'node:timers/promises';
import { POLL_TIMEOUT_MS, SEARCH_STATUSES } from '@focus-buddy-do/functions/domain/matching';
import { getServerContext } from '../../functions/runtime.js';
import { createPartnerClient } from './partnerClient.mjs';
import { simulateConversation } from './simulateConversation.mjs';

const TOPIC = 'study';
const FIRST_NAMES = ['Sam', 'Noor', 'Luca', 'Ines', 'Kofi'];
const POLL_INTERVAL_MS = 1500;
// Keeps the searching state visible for a moment.
const MIN_SEARCH_DURATION_MS = 3000;

function logFailure(error) {
  console.warn(`The simulated partner failed: ${error.message}`);
}

async function findWaitingEntry() {
  const { docs } = await getServerContext()
    .db.collection('matchQueue')
    .where('topic', '==', TOPIC)
    .where('status', '==', SEARCH_STATUSES.searching)
    .where('polledAt', '>', Date.now() - POLL_TIMEOUT_MS)
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .find(({ enqueuedAt }) => Date.now() - enqueuedAt >= MIN_SEARCH_DURATION_MS);
}

/** Accepts the match that a search finds at once. Resolves to the final search state. */
async function acceptFirstMatch(partner) {
  let search = await partner.callFunction('startSearch', { topic: TOPIC });
  // A repeated response also polls the search.
  while (search.status === SEARCH_STATUSES.pending) {
    await delay(POLL_INTERVAL_MS);
    const payload = { matchId: search.matchId, accepted: true };
    search = await partner.callFunction('respondToMatch', payload);
  }
  await partner.callFunction('cancelSearch');
  return search;
}

// Each search gets a new account, because two users cannot have a second active match.
async function answerSearch({ timezone }, partnerIndex) {
  const displayName = `${FIRST_NAMES[partnerIndex % FIRST_NAMES.length]} (simulated)`;
  const partner = await createPartnerClient({ displayName, timezone, topics: [TOPIC, 'writing'] });
  const { status, matchId } = await acceptFirstMatch(partner);
  if (status === SEARCH_STATUSES.matched) simulateConversation(partner, matchId).catch(logFailure);
}

/**
 * Answers searches on TOPIC until the process exits, one at a time so that two simulated partners
 * are never paired. It logs failures and never rejects.
 */
export async function answerSearches() {
  let partnerCount = 0;
  while (true) {
    await delay(POLL_INTERVAL_MS);
    const entry = await findWaitingEntry().catch(logFailure);
    if (!entry) continue;
    await answerSearch(entry, partnerCount).catch(logFailure);
    partnerCount += 1;
  }
}
