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

async function waitForEntry() {
  let entry;
  while (!entry) {
    await delay(POLL_INTERVAL_MS);
    entry = await findWaitingEntry();
  }
  return entry;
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

/**
 * Waits for a search on TOPIC and answers it from a new account, because two users cannot have a
 * second active match. Resolves to that account's client and its final search state.
 */
export async function answerNextSearch(firstName) {
  const { timezone } = await waitForEntry();
  const displayName = `${firstName} (simulated)`;
  const partner = await createPartnerClient({ displayName, timezone, topics: [TOPIC, 'writing'] });
  return { partner, search: await acceptFirstMatch(partner) };
}

/**
 * Answers searches until the process exits, one at a time so that two simulated partners are never
 * paired. It logs failures and never rejects.
 */
export async function answerSearches() {
  for (let searchIndex = 0; ; searchIndex += 1) {
    const firstName = FIRST_NAMES[searchIndex % FIRST_NAMES.length];
    try {
      const { partner, search } = await answerNextSearch(firstName);
      if (search.status === SEARCH_STATUSES.matched) {
        simulateConversation(partner, search.matchId).catch(logFailure);
      }
    } catch (error) {
      logFailure(error);
    }
  }
}
