import { randomUUID } from 'node:crypto';
import { createMatchDocument } from '@focus-buddy-do/functions/domain/matches';
import { activateMatch } from '../../../functions/handlers/matching/activateMatch';
import { closeMatch } from '../../../functions/handlers/safety/closeMatch';
import { createUserDevice } from './testDevice';

/** Returns the devices of two users in an active match whose shared list has one task by Alice. */
export async function createPartners(server, { aliceFields, bobFields, taskFields } = {}) {
  const alice = await createUserDevice(server, aliceFields);
  const bob = await createUserDevice(server, bobFields);
  const matchId = randomUUID();
  const users = [await alice.readUser(), await bob.readUser()];
  const createdAt = server.clock.now();
  const match = createMatchDocument({ id: matchId, users, topic: 'study', createdAt });
  await server.db.runTransaction(async (transaction) => activateMatch(transaction, server, match));

  const readMatch = () => server.readDocument(`matches/${matchId}`);
  const { listId } = await readMatch();
  const taskId = await alice.createTask(listId, taskFields);
  const endMatch = () => closeMatch(server, matchId);
  return { alice, bob, matchId, listId, taskId, readMatch, endMatch };
}
