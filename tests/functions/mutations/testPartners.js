import { closeMatch } from '../../../functions/handlers/safety/closeMatch';
import { storeActiveMatch } from '../../support/matchFixtures';
import { createUserDevice } from './mutationDevice';

/** Returns the devices of two users in an active match whose shared list has one task by Alice. */
export async function createPartners(server, { aliceFields, taskFields } = {}) {
  const alice = await createUserDevice(server, aliceFields);
  const bob = await createUserDevice(server);
  const matchId = await storeActiveMatch(server, [alice, bob]);
  const readMatch = () => server.readDocument(`matches/${matchId}`);
  const { listId } = await readMatch();
  const taskId = await alice.createTask(listId, taskFields);
  const endMatch = () => closeMatch(server, matchId);
  return { alice, bob, matchId, listId, taskId, readMatch, endMatch };
}
