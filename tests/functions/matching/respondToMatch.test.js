import { uuidSchema } from '@focus-buddy-do/functions/domain/ids';
import { acceptInvite } from '../../../functions/handlers/invites/acceptInvite';
import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { pollSearch } from '../../../functions/handlers/matching/pollSearch';
import { respondToMatch } from '../../../functions/handlers/matching/respondToMatch';
import {
  acceptMatch,
  createPendingMatch,
  startCodingSearch,
  storeActiveMatch,
  storeActiveMatches,
} from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

const REQUEUED_STATE = { status: 'searching', enqueuedAt: INITIAL_TIME_MS };

let user, partner, matchId, readMatch;

beforeEach(async () => {
  ({ user, partner, matchId, readMatch } = await createPendingMatch(server));
});

function skipMatch(member) {
  return respondToMatch(member, { matchId, accepted: false });
}

describe('accepting', () => {
  it('stays pending however often one member accepts', async () => {
    await acceptMatch(user, matchId);

    expect(await acceptMatch(user, matchId)).toEqual({ status: 'pending', matchId });
    expect(await readMatch()).toMatchObject({
      state: 'pending',
      acceptedA: true,
      acceptedB: false,
    });
  });

  it('reports the match to both members once both accept', async () => {
    await acceptMatch(user, matchId);

    expect(await acceptMatch(partner, matchId)).toEqual({ status: 'matched', matchId });
    expect(await pollSearch(user, {})).toEqual({ status: 'matched', matchId });
  });

  it('creates one shared list when both accept concurrently', async () => {
    await Promise.all([acceptMatch(user, matchId), acceptMatch(partner, matchId)]);
    await acceptMatch(partner, matchId);

    const { listId } = await readMatch();
    expect(uuidSchema.isValidSync(listId)).toBe(true);
    expect(await server.readCollection('lists')).toMatchObject([
      {
        id: listId,
        name: 'Coding',
        isShared: true,
        matchId,
        memberIds: [user.userId, partner.userId],
        revision: 1,
      },
    ]);
  });

  it('activates a fifth match', async () => {
    await storeActiveMatches(server, user, 4);
    await acceptMatch(partner, matchId);

    expect(await acceptMatch(user, matchId)).toEqual({ status: 'matched', matchId });
  });

  it('does not activate a sixth match', async () => {
    await acceptMatch(user, matchId);
    await storeActiveMatches(server, user, 5);

    expect(await acceptMatch(partner, matchId)).toEqual(REQUEUED_STATE);
    expect(await pollSearch(user, {})).toEqual({ status: 'idle' });
  });

  it('holds the match limit against a concurrently accepted invite', async () => {
    const { inviteCode } = await createInvite(user, { topic: 'work' });
    const invitee = await server.createUser();
    await storeActiveMatches(server, user, 4);
    await acceptMatch(user, matchId);

    await Promise.allSettled([
      acceptInvite(invitee, { inviteCode }),
      acceptMatch(partner, matchId),
    ]);

    const matches = await server.readCollection('matches');
    expect(matches.filter(({ state }) => state === 'active')).toHaveLength(5);
  });

  it('does not activate a second match of one pair', async () => {
    await acceptMatch(user, matchId);
    await storeActiveMatch(server, [user, partner]);

    expect(await acceptMatch(partner, matchId)).toEqual(REQUEUED_STATE);
  });

  it('does not activate a match whose members have since been blocked', async () => {
    await acceptMatch(user, matchId);
    await server.db.doc(`blocks/${user.userId}_${partner.userId}`).set({});

    expect(await acceptMatch(partner, matchId)).toEqual(REQUEUED_STATE);
  });

  it.each([
    ['no longer discoverable', { discoverable: false }],
    ['disabled', { disabledAt: 1 }],
  ])('does not activate a match with a member who is %s', async (_, userFields) => {
    await acceptMatch(user, matchId);
    await server.db.doc(`users/${user.userId}`).update(userFields);

    expect(await acceptMatch(partner, matchId)).toEqual(REQUEUED_STATE);
  });

  it('copies a name that changed while the match was pending', async () => {
    await acceptMatch(user, matchId);
    await server.db.doc(`users/${user.userId}`).update({ displayName: 'Maya O.' });

    await acceptMatch(partner, matchId);

    expect((await readMatch()).profiles[user.userId].displayName).toBe('Maya O.');
  });
});

describe('skipping', () => {
  it('returns both members to the queue with their enqueuedAt, without pairing them', async () => {
    server.clock.advanceTime(5000);

    expect(await skipMatch(user)).toEqual(REQUEUED_STATE);
    expect(await pollSearch(partner, {})).toEqual(REQUEUED_STATE);
  });

  it('ends the match without a profile', async () => {
    await skipMatch(user);

    expect(await readMatch()).toEqual(
      expect.objectContaining({ state: 'ended', activatedAt: null, profiles: {} }),
    );
  });

  it('pairs the caller with the next candidate at once', async () => {
    const nextUser = await server.createUser();
    await startCodingSearch(nextUser);

    const { matchId: nextMatchId } = await skipMatch(user);

    expect(await pollSearch(nextUser, {})).toEqual({ status: 'pending', matchId: nextMatchId });
  });

  it('still applies when only one member starts a new search', async () => {
    await skipMatch(user);

    expect((await startCodingSearch(partner)).status).toBe('searching');
  });

  it('no longer applies when both members start a new search', async () => {
    await skipMatch(user);
    await startCodingSearch(partner);

    expect((await startCodingSearch(user)).status).toBe('pending');
  });

  it('answers a later accept with the search state', async () => {
    await skipMatch(user);

    expect(await acceptMatch(partner, matchId)).toEqual(REQUEUED_STATE);
  });
});

describe('response deadline', () => {
  beforeEach(() => acceptMatch(user, matchId));

  it('activates on an accept after 59,999 ms', async () => {
    server.clock.advanceTime(59_999);

    expect(await acceptMatch(partner, matchId)).toEqual({ status: 'matched', matchId });
  });

  it('answers an accept after 60,000 ms with missed', async () => {
    server.clock.advanceTime(60_000);

    expect(await acceptMatch(partner, matchId)).toEqual({ status: 'missed' });
  });

  it('returns the member who accepted to the queue', async () => {
    server.clock.advanceTime(60_000);

    expect(await pollSearch(user, {})).toEqual(REQUEUED_STATE);
  });

  it('does not offer the member who did not respond', async () => {
    server.clock.advanceTime(60_000);

    expect(await pollSearch(partner, {})).toEqual({ status: 'missed' });
    expect((await startCodingSearch(await server.createUser())).status).toBe('searching');
  });

  it.each([
    [119_999, 'searching'],
    [120_000, 'timedOut'],
  ])('%i ms after a return to the queue, responds %s', async (elapsedMs, expectedStatus) => {
    server.clock.advanceTime(60_000);
    await pollSearch(user, {});
    server.clock.advanceTime(elapsedMs);

    expect((await pollSearch(user, {})).status).toBe(expectedStatus);
  });
});
