import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { openTestEngine } from '../../tests/support/testEngine';
import { profileActions } from './profileActions';
import { setSyncEngine } from './runtime';

it('keeps a late createProfile response out of the next account', async () => {
  const firstEngine = await openTestEngine();
  const secondEngine = await openTestEngine(createMemoryStorage(), 'jonas');
  firstEngine.backend.callFunction = async () => ({ user: { id: 'maya' }, serverTimeMs: 0 });
  setSyncEngine(firstEngine);

  const request = profileActions.createProfile({
    displayName: 'Maya',
    timezone: 'UTC',
    topics: [],
  });
  setSyncEngine(secondEngine);
  await request;

  expect(secondEngine.listDocuments('users')).toEqual([]);
});
