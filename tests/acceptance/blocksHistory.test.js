import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { writeDocument } from '../support/adminDatabase.mjs';
import { startAppOnTab, startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { pressButton } from '../support/userActions';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

it('lists a reward with its task', async () => {
  const { id: listId } = await user.createList('Biology');
  const task = await user.createTask({ listId, title: 'Read ch. 3', important: true });
  await user.applyMutation('updateTask', task.id, { done: true });
  await startAppOnTab(user, 'Stats');

  await pressButton('Blocks history');

  expect(await screen.findByLabelText('Read ch. 3, Task done, +2')).toBeOnTheScreen();
});

it('has an empty state', async () => {
  await startAppOnTab(user, 'Stats');

  await pressButton('Blocks history');

  expect(await screen.findByText('No Blocks yet')).toBeOnTheScreen();
});

it('pages through entries that share a timestamp', async () => {
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  await Promise.all(
    ids.map((id) => writeDocument(`blockLedger/${id}`, { userId: user.userId, createdAt: 1 })),
  );
  const { backend } = (await startSignedInApp(user)).services;
  const query = {
    path: 'blockLedger',
    where: [['userId', '==', user.userId]],
    orderBy: ['createdAt', 'desc'],
    limit: 2,
  };
  const firstPage = await backend.fetchDocuments(query);

  const secondPage = await backend.fetchDocuments({ ...query, after: firstPage.at(-1) });

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
});
