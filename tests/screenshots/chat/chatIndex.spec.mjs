import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton } from '../../browser/appPage.mjs';
import { openChatTab, waitForHeading } from '../../browser/matchingPage.mjs';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { createTestUser, matchUsers } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import {
  CJK_NAME,
  createExtremeUser,
  LONGEST_NAME,
  RIGHT_TO_LEFT_NAME,
} from '../extremeContent.mjs';
import { failQueries, suspendQueries } from '../interceptRequests.mjs';

test('Chat tab with conversations', async ({ page, context }) => {
  await openChatTab(page, SEEDED_ACCOUNTS.maya);
  await waitForHeading(page, 'Buddies · 2 of 5');
  await captureScreen(page, 'chat-index');
  await context.setOffline(true);
  await page.getByRole('alert').getByText("You're offline").waitFor();
  await captureScreen(page, 'chat-index-offline');
});

test('Chat tab without an active match', async ({ page }) => {
  const user = await createTestUser();
  await openChatTab(page, user.googleAccount);
  await waitForHeading(page, 'Match with a buddy to start');
  await captureScreen(page, 'chat-index-empty');
  const matchId = await matchUsers(await createTestUser({ displayName: 'Tom S.' }), user);
  await user.callFunction('endMatch', { matchId });
  await waitForHeading(page, 'Ended');
  await captureScreen(page, 'chat-index-ended');
});

test('Chat tab while loading', async ({ page }) => {
  await suspendQueries(page, 'matches');
  await openChatTab(page, (await createTestUser()).googleAccount);
  await captureScreen(page, 'chat-index-loading');
});

test('Chat tab after a listener error', async ({ page }) => {
  await failQueries(page, 'matches');
  await openChatTab(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'chat-index-error');
});

test('Chat tab with extreme content', async ({ page }) => {
  const user = await createExtremeUser();
  const deletedPartner = await createTestUser();
  await matchUsers(deletedPartner, user);
  await deletedPartner.callFunction('deleteAccount', { confirmation: 'DELETE' });
  await matchUsers(await createTestUser({ displayName: 'Al' }), user);
  for (const displayName of ['🦊 Fox', RIGHT_TO_LEFT_NAME, CJK_NAME, LONGEST_NAME]) {
    const partner = await createTestUser({ displayName });
    const matchId = await matchUsers(partner, user);
    const text = `${displayName} `.repeat(12);
    await partner.callFunction('sendMessage', { messageId: randomUUID(), matchId, text });
    await writeDocument(`matches/${matchId}`, { lastSequenceNumber: text.length });
  }
  await openChatTab(page, user.googleAccount);
  await waitForHeading(page, 'Buddies · 5 of 5');
  await captureScreen(page, 'chat-index-extreme');
  await getButton(page, 'Find a buddy').click();
  await waitForHeading(page, 'You already have 5 buddies');
  await captureScreen(page, 'matching-limit');
});
