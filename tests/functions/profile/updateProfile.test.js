import { startSearch } from '../../../functions/handlers/matching/startSearch';
import { setUpTestServer } from '../../support/testServer';
import { createDevice, createUserDevice } from '../mutations/mutationDevice';
import { createPartners } from '../mutations/testPartners';

const server = setUpTestServer();

const PUBLIC_PROFILE = {
  displayName: 'Maya',
  avatarUrl: 'data:image/png;base64,AAAA',
  topics: ['coding'],
};

it('stores every editable field', async () => {
  const device = await createUserDevice(server);
  const fields = {
    ...PUBLIC_PROFILE,
    timezone: 'Asia/Kolkata',
    dailyGoal: 50,
    discoverable: false,
    notifyReminders: false,
    notifyChat: false,
  };

  await device.updateProfile(fields);

  expect(await device.readUser()).toMatchObject({ ...fields, revision: 1 });
});

it.each([
  ['blocksBalance', 100],
  ['blocksEarnedTotal', 100],
  ['currentStreak', 100],
  ['bestStreak', 100],
  ['lastStreakDate', '2027-01-11'],
  ['focusSecTotal', 100],
  ['googleSub', 'other-subject'],
  ['id', 'someone'],
  ['deletedAt', 1],
  ['role', 'admin'],
  ['__proto__', { role: 'admin' }],
  ['nickname', 'May'],
])('rejects an update that carries %s', async (name, value) => {
  const device = await createUserDevice(server);
  const storedUser = await device.readUser();

  const result = await device.updateProfile({ displayName: 'Maya', [name]: value });

  expect(result.errorCode).toBe('invalidFields');
  expect(await device.readUser()).toEqual(storedUser);
});

describe('the profile on a match', () => {
  const initialProfile = { displayName: 'Test User', avatarUrl: null, topics: ['study'] };

  it.each([
    ['is updated', 'active', PUBLIC_PROFILE],
    ['is updated', 'pending', PUBLIC_PROFILE],
    ['is not updated', 'ended', initialProfile],
  ])('%s when the match is %s', async (_, state, expectedProfile) => {
    const { alice, bob, matchId, readMatch } = await createPartners(server);
    await server.db.doc(`matches/${matchId}`).update({ state });

    await alice.updateProfile({ ...PUBLIC_PROFILE, dailyGoal: 9 });

    expect((await readMatch()).profiles).toEqual({
      [alice.userId]: expectedProfile,
      [bob.userId]: initialProfile,
    });
  });
});

describe('a running search', () => {
  let device;

  beforeEach(async () => {
    device = await createUserDevice(server);
    await startSearch(device.context, { topic: 'study' });
  });

  it('is cancelled when discoverable becomes false', async () => {
    await device.updateProfile({ discoverable: false });

    expect(await server.readCollection('matchQueue')).toEqual([]);
  });

  it('continues when that edit is superseded', async () => {
    const tablet = createDevice(server, device.context);
    const edit = tablet.createMutation('updateProfile', device.userId, { discoverable: false });
    server.clock.advanceTime(1000);
    await device.updateProfile({ discoverable: true });

    await tablet.sendBatch([edit]);

    expect(await server.readCollection('matchQueue')).toHaveLength(1);
  });
});
