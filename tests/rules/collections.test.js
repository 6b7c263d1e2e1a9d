import { posix } from 'node:path';
import { setUpRulesEnvironment, SIGNED_IN_ROLES, TIMER_EVENT } from './rulesEnvironment';

const { seedDocument, listAllowedRoles } = setUpRulesEnvironment();

const OWNER = ['owner'];
const MEMBERS = ['owner', 'partner'];
const FORMER_MEMBERS = ['owner', 'formerPartner'];

const OWNED = { data: { userId: 'owner' }, filter: ['userId', '==', 'owner'] };

/** A query on `memberIds` names one user, so only that member may run it. */
function createMemberCase(path, memberIds) {
  const member = memberIds.at(-1);
  const filter = ['memberIds', 'array-contains', member];
  return { path, data: { memberIds }, filter, get: memberIds, list: [member] };
}

function createMessageCase(channelId, memberIds) {
  const filter = ['channelId', '==', channelId];
  return {
    path: `messages/${channelId}`,
    data: { channelId },
    filter,
    get: memberIds,
    list: memberIds,
  };
}

// `get`, `list`, `write` and `remove` name the allowed roles. Every other role must be denied.
const CASES = [
  {
    path: 'users/owner',
    data: { id: 'owner' },
    filter: ['id', '==', 'owner'],
    get: OWNER,
    list: OWNER,
  },
  { path: 'users/owner/dailyStats/2027-01-12', data: { doneCount: 1 }, get: OWNER, list: OWNER },
  { path: 'users/owner/mutationRecords/record', ...OWNED },
  { path: 'users/owner/rateLimits/sendMessage', ...OWNED },
  createMemberCase('lists/private', OWNER),
  createMemberCase('lists/shared', MEMBERS),
  createMemberCase('tasks/private', OWNER),
  createMemberCase('tasks/shared', MEMBERS),
  createMemberCase('matches/current', MEMBERS),
  createMemberCase('matches/former', FORMER_MEMBERS),
  createMessageCase('active', MEMBERS),
  createMessageCase('ended', FORMER_MEMBERS),
  {
    path: 'matches/active/timer/owner',
    data: TIMER_EVENT,
    get: MEMBERS,
    list: MEMBERS,
    write: OWNER,
  },
  {
    path: 'blocks/owner_formerPartner',
    data: { blockerId: 'owner', blockedId: 'formerPartner' },
    filter: ['blockerId', '==', 'owner'],
    get: OWNER,
    list: OWNER,
    remove: OWNER,
  },
  { path: 'timeSessions/session', ...OWNED, get: OWNER, list: OWNER },
  { path: 'blockLedger/entry', ...OWNED, get: OWNER, list: OWNER },
  { path: 'builds/build', ...OWNED, get: OWNER, list: OWNER },
  { path: 'wallSlots/owner_0', ...OWNED, get: OWNER, list: OWNER },
  { path: 'posters/poster', data: { tileCost: 2 }, get: SIGNED_IN_ROLES, list: SIGNED_IN_ROLES },
  { path: 'matchQueue/owner', ...OWNED },
  { path: 'reports/report', data: { reporterId: 'owner' }, filter: ['reporterId', '==', 'owner'] },
  { path: 'invites/code', data: { inviterId: 'owner' }, filter: ['inviterId', '==', 'owner'] },
  { path: 'undeclared/document', ...OWNED },
];

describe.each(CASES)(
  '$path',
  ({ path, data, filter, get = [], list = [], write = [], remove = [] }) => {
    const storeDocument = () => seedDocument(path, data);
    const deleteDocument = () => seedDocument(path, null);
    const getCollection = (db) => db.collection(posix.dirname(path));

    beforeAll(storeDocument);

    it(`allows get to [${get}]`, async () => {
      expect(await listAllowedRoles((db) => db.doc(path).get())).toEqual(get);
    });

    it(`allows list to [${list}]`, async () => {
      const createQuery = (db) => (filter ? getCollection(db).where(...filter) : getCollection(db));

      expect(await listAllowedRoles((db) => createQuery(db).get())).toEqual(list);
    });

    if (filter) {
      it('denies an unfiltered list', async () => {
        expect(await listAllowedRoles((db) => getCollection(db).get())).toEqual([]);
      });
    }

    it(`allows create to [${write}]`, async () => {
      expect(await listAllowedRoles((db) => db.doc(path).set(data), deleteDocument)).toEqual(write);
    });

    it(`allows update to [${write}]`, async () => {
      expect(await listAllowedRoles((db) => db.doc(path).update(data), storeDocument)).toEqual(
        write,
      );
    });

    it(`allows delete to [${remove}]`, async () => {
      expect(await listAllowedRoles((db) => db.doc(path).delete(), storeDocument)).toEqual(remove);
    });
  },
);

describe('the googleSub query', () => {
  const queryUsers = (db) => db.collection('users').where('googleSub', '==', 'subject');

  it("is allowed with a filter on the caller's id", async () => {
    const runOperation = (db) => queryUsers(db).where('id', '==', 'owner').get();

    expect(await listAllowedRoles(runOperation)).toEqual(['owner']);
  });

  it('is denied without that filter', async () => {
    expect(await listAllowedRoles((db) => queryUsers(db).get())).toEqual([]);
  });
});

describe('a block', () => {
  it('cannot be listed by the blocked user', async () => {
    const runOperation = (db) =>
      db.collection('blocks').where('blockedId', '==', 'formerPartner').get();

    expect(await listAllowedRoles(runOperation)).toEqual([]);
  });

  it('that does not exist can be deleted only by the blocker', async () => {
    const runOperation = (db) => db.doc('blocks/owner_stranger').delete();

    expect(await listAllowedRoles(runOperation)).toEqual(['owner']);
  });
});

it.each(['dailyStats', 'timer'])('denies a collection group query on %s', async (name) => {
  expect(await listAllowedRoles((db) => db.collectionGroup(name).get())).toEqual([]);
});
