import { deleteApp, getApp } from 'firebase-admin/app';
import { createTestUser } from '../../tests/support/testUsers.mjs';
import { waitUntil } from '../../tests/support/waitUntil';
import { answerNextSearch } from './answerSearches.mjs';

afterAll(() => deleteApp(getApp()));

it('matches a user who searches on Study', async () => {
  const user = await createTestUser();
  await user.callFunction('startSearch', { topic: 'study' });

  const answer = answerNextSearch('Sam');
  const matchId = await waitUntil(async () => (await user.callFunction('pollSearch')).matchId);
  await user.callFunction('respondToMatch', { matchId, accepted: true });

  expect((await answer).search).toMatchObject({ status: 'matched', matchId });
});
