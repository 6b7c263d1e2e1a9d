import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { millisecondsInDay } from 'date-fns/constants';
import { deleteAccount } from '../../../functions/handlers/account/deleteAccount';
import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { blockUser } from '../../../functions/handlers/safety/blockUser';
import { reportMatch } from '../../../functions/handlers/safety/reportMatch';
import {
  sendText,
  createConversation,
  startCodingSearch,
  storeListTasks,
} from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';
import { runMaintenanceAfter } from '../maintenance/runMaintenanceAfter';

const server = setUpTestServer();

let user, partner, matchId, listId, taskId, messageId;

/** Returns `[path, data]` for every document below `parent`, even under a missing document. */
async function scanDocuments(parent = server.db) {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const entries = await Promise.all(
    references
      .flat()
      .map(async (reference) => [
        [reference.path, (await reference.get()).data()],
        ...(await scanDocuments(reference)),
      ]),
  );
  return entries.flat().filter(([, data]) => data);
}

async function findPathsContaining(text) {
  const entries = (await scanDocuments()).filter((entry) => JSON.stringify(entry).includes(text));
  return entries.map(([path]) => path).sort();
}

/** Stores one document in each collection that belongs to one user, and returns their paths. */
async function storeOwnedDocuments({ db, clock, userId }) {
  const documentsByPath = {
    [`lists/${userId}`]: { memberIds: [userId] },
    [`tasks/${userId}`]: { memberIds: [userId] },
    [`timeSessions/${userId}`]: { userId, state: 'stopped' },
    [`blockLedger/${userId}`]: { userId, delta: 7 },
    [`builds/${userId}`]: { userId },
    [`wallSlots/${userId}_0`]: { userId },
    [`users/${userId}/dailyStats/2027-01-12`]: { doneCount: 1 },
    [`users/${userId}/mutationRecords/1`]: { createdAt: clock.now() },
  };
  const batch = db.batch().update(db.doc(`users/${userId}`), { blocksBalance: 7 });
  Object.entries(documentsByPath).forEach(([path, data]) => batch.set(db.doc(path), data));
  await batch.commit();
  return Object.keys(documentsByPath);
}

beforeEach(async () => {
  ({ user, partner, matchId, listId } = await createConversation(server));
  [taskId] = await storeListTasks(server, listId, [{ createdBy: user.userId }]);
  messageId = (await sendText(user, matchId)).message.id;
  await server.db.doc(`matches/${matchId}/timer/${user.userId}`).set({ taskTitle: 'Thesis' });
  await storeOwnedDocuments(user);
  await createInvite(user, { topic: 'work' });
  await startCodingSearch(user);
  await reportMatch(partner, { matchId, reason: 'Spam' });
  await blockUser(user, { matchId });
  await blockUser(partner, { matchId });
  await deleteAccount(user, { confirmation: 'DELETE' });
});

it('leaves the name only in reports, even before the purge', async () => {
  expect(await findPathsContaining('Maya')).toEqual([expect.stringMatching(/^reports\//)]);
});

it('does not purge before 24 hours', async () => {
  await runMaintenanceAfter(server, millisecondsInDay - 1);

  expect(await server.readDocument(`users/${user.userId}`)).toBeDefined();
});

it('leaves the uid only in shared documents, partner copies or reports', async () => {
  await runMaintenanceAfter(server, millisecondsInDay);

  const [report] = await server.readCollection('reports');
  const expectedPaths = [
    `lists/${listId}`,
    `matches/${matchId}`,
    `messages/${messageId}`,
    `reports/${report.id}`,
    `tasks/${taskId}`,
    `tasks/${deriveCopyId(taskId, partner.userId)}`,
  ];
  expect(await findPathsContaining(user.userId)).toEqual(expectedPaths.sort());
});

it('changes no document of the partner', async () => {
  const paths = [
    ...(await storeOwnedDocuments(partner)),
    `users/${partner.userId}`,
    `lists/${deriveCopyId(listId, partner.userId)}`,
    `tasks/${deriveCopyId(taskId, partner.userId)}`,
  ];
  const documentsBefore = await Promise.all(paths.map(server.readDocument));

  await runMaintenanceAfter(server, millisecondsInDay);

  expect(documentsBefore).not.toContain(undefined);
  expect(await Promise.all(paths.map(server.readDocument))).toEqual(documentsBefore);
});

it('leaves only reports once both members are purged', async () => {
  await deleteAccount(partner, { confirmation: 'DELETE' });

  await runMaintenanceAfter(server, millisecondsInDay);

  const paths = (await scanDocuments()).map(([path]) => path);
  expect(paths).toEqual([expect.stringMatching(/^reports\//)]);
});
