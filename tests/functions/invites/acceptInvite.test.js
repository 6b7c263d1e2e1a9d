import { acceptInvite } from '../../../functions/handlers/invites/acceptInvite';
import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { blockUser } from '../../../functions/handlers/safety/blockUser';
import { endMatch } from '../../../functions/handlers/safety/endMatch';
import { catchErrorCode } from '../../support/catchErrorCode';
import {
  createUserPair,
  storeActiveMatch,
  storeActiveMatches,
  storeRateLimitUsage,
} from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let inviter, invitee, inviteCode;

beforeEach(async () => {
  [inviter, invitee] = await createUserPair(server);
  ({ inviteCode } = await createInvite(inviter, { topic: 'writing' }));
});

function catchAcceptErrorCode(user, code = inviteCode) {
  return catchErrorCode(acceptInvite(user, { inviteCode: code }));
}

it('creates an active match with its shared list', async () => {
  const { matchId } = await acceptInvite(invitee, { inviteCode });

  const match = await server.readDocument(`matches/${matchId}`);
  expect(match).toMatchObject({ state: 'active', memberIds: [inviter.userId, invitee.userId] });
  expect(await server.readCollection('lists')).toMatchObject([
    { id: match.listId, name: 'Writing' },
  ]);
});

it('stores the code on the match, by which the inviter recognizes it', async () => {
  const { matchId } = await acceptInvite(invitee, { inviteCode });

  expect(await server.readDocument(`matches/${matchId}`)).toMatchObject({ inviteCode });
});

it('accepts a lowercase code with spaces', async () => {
  const typedCode = [...inviteCode.toLowerCase()].join(' ');

  expect(await catchAcceptErrorCode(invitee, typedCode)).toBeNull();
});

it('accepts a user who is not discoverable', async () => {
  expect(await catchAcceptErrorCode(await server.createUser({ discoverable: false }))).toBeNull();
});

it('returns the same match when the request is repeated', async () => {
  const { matchId } = await acceptInvite(invitee, { inviteCode });

  expect(await acceptInvite(invitee, { inviteCode })).toEqual({ matchId });
});

it.each(['22222222', '', 'a/b'])('refuses the wrong code %j', async (wrongCode) => {
  expect(await catchAcceptErrorCode(invitee, wrongCode)).toBe('inviteNotFound');
});

it('gives the code to only one of two concurrent users', async () => {
  const users = [invitee, await server.createUser()];

  const errorCodes = await Promise.all(users.map((user) => catchAcceptErrorCode(user)));

  expect(new Set(errorCodes)).toEqual(new Set([null, 'inviteUsed']));
});

it('does not let a former partner reuse the code', async () => {
  const { matchId } = await acceptInvite(invitee, { inviteCode });
  await endMatch(inviter, { matchId });

  expect(await catchAcceptErrorCode(invitee)).toBe('inviteUsed');
});

it('refuses the inviter', async () => {
  expect(await catchAcceptErrorCode(inviter)).toBe('ownInvite');
});

it.each([
  [86_399_999, null],
  [86_400_000, 'inviteExpired'],
])('after %i ms, has the errorCode %s', async (elapsedMs, expectedErrorCode) => {
  server.clock.advanceTime(elapsedMs);

  expect(await catchAcceptErrorCode(invitee)).toBe(expectedErrorCode);
});

it('refuses an active partner', async () => {
  await storeActiveMatch(server, [inviter, invitee]);

  expect(await catchAcceptErrorCode(invitee)).toBe('alreadyMatched');
});

it('refuses when the inviter has five active matches', async () => {
  await storeActiveMatches(server, inviter, 5);

  expect(await catchAcceptErrorCode(invitee)).toBe('inviterMatchLimit');
});

it('refuses a caller with five active matches without using the code', async () => {
  await storeActiveMatches(server, invitee, 5);

  expect(await catchAcceptErrorCode(invitee)).toBe('matchLimit');
  expect(await catchAcceptErrorCode(await server.createUser())).toBeNull();
});

it('holds the match limit when two invites are accepted concurrently', async () => {
  const secondInvite = await createInvite(inviter, { topic: 'work' });
  const secondInvitee = await server.createUser();
  await storeActiveMatches(server, inviter, 4);

  const errorCodes = await Promise.all([
    catchAcceptErrorCode(invitee),
    catchAcceptErrorCode(secondInvitee, secondInvite.inviteCode),
  ]);

  expect(new Set(errorCodes)).toEqual(new Set([null, 'inviterMatchLimit']));
});

it.each(['inviter', 'invitee'])('reports a block by the %s like a wrong code', async (role) => {
  const matchId = await storeActiveMatch(server, [inviter, invitee]);
  await blockUser({ inviter, invitee }[role], { matchId });
  const getErrorResponse = (code) =>
    acceptInvite(invitee, { inviteCode: code }).catch((error) => error.toJSON());

  expect(await getErrorResponse(inviteCode)).toEqual(await getErrorResponse('22222222'));
});

it.each(['deletedAt', 'disabledAt'])('refuses the code of an inviter with %s', async (field) => {
  await server.db.doc(`users/${inviter.userId}`).update({ [field]: server.clock.now() });

  expect(await catchAcceptErrorCode(invitee)).toBe('inviteNotFound');
});

it('counts a failed attempt toward the limit of ten', async () => {
  await storeRateLimitUsage(invitee, 'acceptInvite', 9);

  expect(await catchAcceptErrorCode(invitee, '22222222')).toBe('inviteNotFound');
  expect(await catchAcceptErrorCode(invitee)).toBe('rateLimited');
});

it('allows another attempt after ten minutes', async () => {
  await storeRateLimitUsage(invitee, 'acceptInvite', 10);
  server.clock.advanceTime(600_000);

  expect(await catchAcceptErrorCode(invitee)).toBeNull();
});
