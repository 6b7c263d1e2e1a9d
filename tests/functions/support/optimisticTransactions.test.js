import { runOptimisticTransaction } from '../../../functions/handlers/support/optimisticTransactions';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

/** Returns the values that each attempt read, when another client writes during the first one. */
async function runWithConflict(writeDocument) {
  const reference = server.db.doc('counters/first');
  const readValues = [];
  await runOptimisticTransaction(server.db, async (transaction) => {
    readValues.push((await transaction.get(reference)).get('value'));
    if (readValues.length === 1) await reference.set({ value: 2 });
    writeDocument(transaction, reference);
  });
  return readValues;
}

it.each(['update', 'set', 'delete'])('retries %s of a document that changed', async (method) => {
  await server.db.doc('counters/first').set({ value: 1 });

  const readValues = await runWithConflict((transaction, reference) =>
    transaction[method](reference, { value: 3 }),
  );

  expect(readValues).toEqual([1, 2]);
});

it('retries set of a document that another client created', async () => {
  const readValues = await runWithConflict((transaction, reference) =>
    transaction.set(reference, { value: 3 }),
  );

  expect(readValues).toEqual([undefined, 2]);
});

it('commits no write of an attempt that conflicts', async () => {
  await runWithConflict((transaction, reference) => {
    transaction.create(server.db.collection('events').doc(), {});
    transaction.set(reference, { value: 3 });
  });

  expect(await server.readCollection('events')).toHaveLength(1);
});
