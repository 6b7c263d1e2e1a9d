import { createInvite } from '../../../functions/handlers/invites/createInvite';
import { catchErrorCode } from '../../support/catchErrorCode';
import { storeActiveMatches, storeRateLimitUsage } from '../../support/matchFixtures';
import { setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let inviter, inviteCode, expiresAt;

beforeEach(async () => {
  inviter = await server.createUser();
  ({ inviteCode, expiresAt } = await createInvite(inviter, { topic: 'writing' }));
});

it('returns eight unambiguous characters', () => {
  expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
});

it('returns an expiry 24 hours ahead', () => {
  expect(expiresAt).toBe(Date.parse('2027-01-13T12:00:00Z'));
});

it('refuses a user with five active matches', async () => {
  await storeActiveMatches(server, inviter, 5);

  expect(await catchErrorCode(createInvite(inviter, { topic: 'work' }))).toBe('matchLimit');
});

it('refuses the 21st invite of an hour', async () => {
  await storeRateLimitUsage(inviter, 'createInvite', 19);
  await createInvite(inviter, { topic: 'work' });

  expect(await catchErrorCode(createInvite(inviter, { topic: 'work' }))).toBe('rateLimited');
});
