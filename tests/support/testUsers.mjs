import { randomUUID } from 'node:crypto';
import { createHeadlessClient } from '../../dev/headlessClient.mjs';

export function createGoogleAccount(name = 'Maya Okafor') {
  return { sub: randomUUID(), name };
}

/** Creates an account with a profile through the real callable, and returns its headless client. */
export async function createTestUser(profileFields = {}) {
  const googleAccount = createGoogleAccount(profileFields.displayName);
  const client = await createHeadlessClient(googleAccount);
  await client.callFunction('createProfile', {
    displayName: googleAccount.name,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    topics: ['study', 'coding'],
    ...profileFields,
  });
  return client;
}

/** Creates an active match between two headless clients. Resolves to its id. */
export async function matchUsers(inviter, invitee, topic = 'coding') {
  const { inviteCode } = await inviter.callFunction('createInvite', { topic });
  return (await invitee.callFunction('acceptInvite', { inviteCode })).matchId;
}
