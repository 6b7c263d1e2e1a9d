import { randomUUID } from 'node:crypto';
import { createTaskDocument } from '@focus-buddy-do/functions/domain/tasks';
import { createMatchDocument } from '@focus-buddy-do/functions/domain/matches';
import { sendMessage } from '../../functions/handlers/chat/sendMessage';
import { activateMatch } from '../../functions/handlers/matching/activateMatch';
import { respondToMatch } from '../../functions/handlers/matching/respondToMatch';
import { startSearch } from '../../functions/handlers/matching/startSearch';

export const AVATAR_URL = 'data:image/png;base64,QXZhdGFy';

/** Returns the handler contexts of Maya and Jonas, who both have an avatar. */
export function createUserPair(server) {
  return Promise.all(
    ['Maya', 'Jonas'].map((displayName) =>
      server.createUser({ displayName, avatarUrl: AVATAR_URL }),
    ),
  );
}

export function createUsers(server, userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.createUser()));
}

export function startCodingSearch(user) {
  return startSearch(user, { topic: 'coding' });
}

export async function createSearcher(server) {
  const user = await server.createUser();
  await startCodingSearch(user);
  return user;
}

export function acceptMatch(user, matchId) {
  return respondToMatch(user, { matchId, accepted: true });
}

export async function createPendingMatch(server) {
  const [user, partner] = await createUserPair(server);
  await startCodingSearch(user);
  const { matchId } = await startCodingSearch(partner);
  return { user, partner, matchId, readMatch: () => server.readDocument(`matches/${matchId}`) };
}

/** Stores an active match between two handler contexts and returns its id. */
export async function storeActiveMatch(server, members) {
  const users = await Promise.all(
    members.map(({ userId }) => server.readDocument(`users/${userId}`)),
  );
  const createdAt = server.clock.now();
  const match = createMatchDocument({ id: randomUUID(), users, topic: 'coding', createdAt });
  const batch = server.db.batch();
  activateMatch(batch, server, { match, users });
  await batch.commit();
  return match.id;
}

/** Gives `user` an active match with each of `matchCount` new users and returns the match ids. */
export async function storeActiveMatches(server, user, matchCount) {
  const partners = await createUsers(server, matchCount);
  return Promise.all(partners.map((partner) => storeActiveMatch(server, [user, partner])));
}

export async function createConversation(server) {
  const [user, partner] = await createUserPair(server);
  const matchId = await storeActiveMatch(server, [user, partner]);
  const readMatch = () => server.readDocument(`matches/${matchId}`);
  return { user, partner, matchId, listId: (await readMatch()).listId, readMatch };
}

/** Stores one task in the list for each set of field overrides and returns the task ids. */
export async function storeListTasks(server, listId, overridesByTask) {
  const { ownerId, memberIds } = await server.readDocument(`lists/${listId}`);
  const batch = server.db.batch();
  const taskIds = overridesByTask.map((overrides) => {
    const task = createTaskDocument({
      id: randomUUID(),
      fields: { listId, title: 'Read ch. 3' },
      createdBy: ownerId,
      memberIds,
      createdAt: server.clock.now(),
    });
    batch.set(server.db.doc(`tasks/${task.id}`), { ...task, ...overrides });
    return task.id;
  });
  await batch.commit();
  return taskIds;
}

export function sendText(user, matchId, text = 'Hello') {
  return sendMessage(user, { messageId: randomUUID(), matchId, text });
}

/** Records `requestCount` requests at the current time against the rate limit `name`. */
export function storeRateLimitUsage({ db, clock, userId }, name, requestCount) {
  const requestTimes = Array(requestCount).fill(clock.now());
  return db.doc(`users/${userId}/rateLimits/${name}`).set({ id: name, requestTimes });
}
