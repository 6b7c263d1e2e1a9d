import { createProfile } from '../../../functions/handlers/profile/createProfile';
import { catchErrorCode } from '../../support/catchErrorCode';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const PROFILE = { displayName: ' Maya ', timezone: 'Europe/Kyiv', topics: ['study'] };

function createContext(identities = { 'google.com': ['google-subject'] }) {
  return { ...server, userId: 'maya', token: { firebase: { identities } } };
}

it('responds with the initial user document', async () => {
  expect(await createProfile(createContext(), PROFILE)).toEqual({
    user: {
      id: 'maya',
      googleSub: 'google-subject',
      displayName: 'Maya',
      avatarUrl: null,
      timezone: 'Europe/Kyiv',
      topics: ['study'],
      dailyGoal: 3,
      discoverable: true,
      notifyReminders: true,
      notifyChat: true,
      blocksBalance: 0,
      blocksEarnedTotal: 0,
      currentStreak: 0,
      bestStreak: 0,
      lastStreakDate: null,
      focusSecTotal: 0,
      createdAt: INITIAL_TIME_MS,
      deletedAt: null,
      disabledAt: null,
      revision: 1,
    },
  });
});

it('stores the user under the uid', async () => {
  const { user } = await createProfile(createContext(), PROFILE);

  expect(await server.readDocument('users/maya')).toEqual({ ...user, syncedAt: expect.anything() });
});

it('changes nothing on a repeated call', async () => {
  const context = await server.createUser({ blocksBalance: 7 });
  const storedUser = await server.readDocument(`users/${context.userId}`);

  expect(await createProfile(context, PROFILE)).toEqual({ user: storedUser });
  expect(await server.readCollection('users')).toEqual([storedUser]);
});

it('refuses a deleted user', async () => {
  const context = await server.createUser({ deletedAt: 1 });

  expect(await catchErrorCode(createProfile(context, PROFILE))).toBe('accountDeleted');
});

it('refuses a token without a Google identity', async () => {
  expect(await catchErrorCode(createProfile(createContext({}), PROFILE))).toBe(
    'googleAccountRequired',
  );
});

it.each([
  ['displayName', 'M'],
  ['timezone', undefined],
  ['avatarUrl', 'https://example.com/avatar.png'],
  ['googleSub', 'other-subject'],
  ['blocksBalance', 100],
  ['role', 'admin'],
])('refuses %s: %j', async (name, value) => {
  await expect(createProfile(createContext(), { ...PROFILE, [name]: value })).rejects.toMatchObject(
    {
      code: 'invalid-argument',
      message: expect.stringContaining(name),
    },
  );
});
