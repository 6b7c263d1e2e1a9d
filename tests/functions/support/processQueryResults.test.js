import { processQueryResults } from '../../../functions/handlers/support/processQueryResults';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Stores `taskCount` tombstones with one `deletedAt` and returns a range query for them. */
async function storeTombstones(taskCount) {
  const batch = server.db.batch();
  for (let taskIndex = 0; taskIndex < taskCount; taskIndex += 1) {
    batch.set(server.db.doc(`tasks/${taskIndex}`), { deletedAt: 1 });
  }
  await batch.commit();
  return server.db.collection('tasks').where('deletedAt', '>', 0);
}

it('processes each result of three pages once', async () => {
  const processedIds = [];

  await processQueryResults(await storeTombstones(201), ({ id }) => processedIds.push(id));

  expect(processedIds).toHaveLength(201);
  expect(new Set(processedIds).size).toBe(201);
});

it('processes the remaining results before it throws a failure', async () => {
  const query = await storeTombstones(3);
  const processSnapshot = jest.fn().mockRejectedValueOnce(new Error('Invalid document'));

  await expect(processQueryResults(query, processSnapshot)).rejects.toThrow('Invalid document');

  expect(processSnapshot).toHaveBeenCalledTimes(3);
});
