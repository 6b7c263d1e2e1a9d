import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../dev/testAccounts.mjs';
import { getButton, getTextbox } from '../browser/appPage.mjs';
import { openChatTab, selectCodingTopic, waitForHeading } from '../browser/matchingPage.mjs';
import { queryDocuments, writeDocument } from '../support/adminDatabase.mjs';
import { cancelSearches, createSearchUser } from '../support/searchUsers.mjs';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { captureScreen } from './captureScreen.mjs';

const LONGEST_NAME = 'Wolfeschlegelsteinhausenberger';

test.afterEach(cancelSearches);

async function captureStep(page, heading, name) {
  await waitForHeading(page, heading);
  await captureScreen(page, name);
}

async function enqueuePartner(profileFields) {
  const partner = await createSearchUser('web', profileFields);
  const { matchId } = await partner.callFunction('startSearch', { topic: 'coding' });
  return { partner, matchId };
}

test('conversations', async ({ page, context }) => {
  await openChatTab(page, SEEDED_ACCOUNTS.maya);
  await captureStep(page, 'Buddies · 2 of 5', 'chat-index');
  await context.setOffline(true);
  await page.getByRole('alert').getByText("You're offline").waitFor();
  await captureScreen(page, 'chat-index-offline');
  await selectCodingTopic(page);
  await captureScreen(page, 'matching-offline');
});

test('search', async ({ page }) => {
  const user = await createSearchUser('web');
  const entryPath = `matchQueue/${user.userId}`;
  await openChatTab(page, user.googleAccount);
  await captureStep(page, 'Match with a buddy to start', 'chat-index-empty');
  await selectCodingTopic(page);
  await captureScreen(page, 'matching-topic');
  await page.route('**/startSearch', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Search').click();
  await page.getByText("Couldn't connect").waitFor();
  await captureScreen(page, 'matching-failed');
  await getButton(page, 'Search').click();
  await captureStep(page, 'Searching…', 'matching-searching');

  const jonas = { displayName: 'Jonas Richter', topics: ['coding', 'writing'] };
  const { partner } = await enqueuePartner(jonas);
  await captureStep(page, 'You found a buddy', 'matching-found');
  await getButton(page, 'Accept').click();
  await captureStep(page, 'Waiting for Jonas', 'matching-waiting');
  await partner.callFunction('cancelSearch');
  await writeDocument(entryPath, { enqueuedAt: Date.now() - 60_000 });
  await page.getByText('Looking in every timezone').waitFor();
  await captureScreen(page, 'matching-requeued');

  const { matchId } = await enqueuePartner({
    displayName: LONGEST_NAME,
    topics: ['study', 'writing', 'fitness'],
  });
  await captureStep(page, 'You found a buddy', 'matching-found-extreme');
  await writeDocument(`matches/${matchId}`, { respondBy: Date.now() });
  await captureStep(page, 'You missed a buddy', 'matching-missed');
  await Promise.all([page.waitForResponse('**/startSearch'), getButton(page, 'Retry').click()]);
  await writeDocument(entryPath, { expiresAt: Date.now() });
  await captureStep(page, 'No buddies free now', 'matching-timeout');
  await user.applyMutation('updateProfile', user.userId, { discoverable: false });
  await captureStep(page, "You're hidden from matching", 'matching-hidden');
});

test('match limit with extreme content', async ({ page }) => {
  const user = await createTestUser();
  const deletedPartner = await createTestUser();
  await matchUsers(deletedPartner, user);
  await deletedPartner.callFunction('deleteAccount', { confirmation: 'DELETE' });
  await matchUsers(await createTestUser({ displayName: 'Al' }), user);
  for (const displayName of ['🦊 Fox', 'ليلى عبد الرحمن', '山田太郎', LONGEST_NAME]) {
    const partner = await createTestUser({ displayName });
    const matchId = await matchUsers(partner, user);
    const text = `${displayName} `.repeat(12);
    await partner.callFunction('sendMessage', { messageId: randomUUID(), matchId, text });
    await writeDocument(`matches/${matchId}`, { lastSequenceNumber: text.length });
  }
  await openChatTab(page, user.googleAccount);
  await captureStep(page, 'Buddies · 5 of 5', 'chat-index-extreme');
  await getButton(page, 'Find a buddy').click();
  await captureStep(page, 'You already have 5 buddies', 'matching-limit');
});

test('invites', async ({ page }) => {
  const user = await createTestUser();
  const friend = await createTestUser({ displayName: 'Aiko Kaneko' });
  await openChatTab(page, user.googleAccount);
  await getButton(page, 'Invite a friend').click();
  await captureStep(page, 'Focus with a friend', 'invite-create');
  await getButton(page, 'Create invite').click();
  await captureStep(page, 'Your invite is ready', 'invite-share');
  const [invite] = await queryDocuments('invites', ['inviterId', '==', user.userId]);
  await friend.callFunction('acceptInvite', { inviteCode: invite.id });
  await captureStep(page, 'Your friend joined', 'invite-joined');
  await getButton(page, 'Back').click();
  await getButton(page, 'Enter a code').click();
  await getTextbox(page, 'Invite code').fill('WXYZ-6789');
  await getButton(page, 'Accept invite').click();
  await page.getByText("We couldn't find that code").waitFor();
  await captureScreen(page, 'invite-refused');
  await page.goto('/invite/WXYZ6789');
  await captureStep(page, "You're invited", 'invite-link');
});
