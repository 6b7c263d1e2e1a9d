import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { getComposer, signInToConversation } from '../../browser/conversationPage.mjs';
import { waitForHeading } from '../../browser/matchingPage.mjs';
import { createTestConversation } from '../../support/testConversation.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { LONGEST_NAME } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';
import { openNewConversation, openSampleConversation } from './sampleConversation.mjs';

test('conversation with messages', async ({ page }) => {
  const { partner, matchId } = await openSampleConversation(page);
  await captureScreen(page, 'conversation');
  await getComposer(page).fill('I think I will stop for today');
  await partner.callFunction('endMatch', { matchId });
  await getButton(page, 'Discard').waitFor();
  await captureScreen(page, 'conversation-ended');
  await getButton(page, 'Discard').click();
  await partner.callFunction('deleteAccount', { confirmation: 'DELETE' });
  await waitForHeading(page, 'Deleted user');
  await captureScreen(page, 'conversation-deleted-user');
});

test('empty conversation', async ({ page }) => {
  const { partner, matchId } = await openNewConversation(page);
  await captureScreen(page, 'conversation-empty');
  await partner.applyMutation('updateProfile', partner.userId, { displayName: LONGEST_NAME });
  await waitForHeading(page, LONGEST_NAME);
  await captureScreen(page, 'conversation-empty-extreme');
  await partner.callFunction('endMatch', { matchId });
  await waitForHeading(page, 'No messages');
  await captureScreen(page, 'conversation-empty-ended');
});

test('conversation without loaded messages', async ({ page, context }) => {
  const { user, partner, insertNumberedMessages } = await createTestConversation();
  await insertNumberedMessages(1);
  await suspendQueries(page, 'messages');
  await suspendQueries(page, 'timer');
  await signInToConversation(page, user, partner);
  await captureScreen(page, 'conversation-loading');
  await context.setOffline(true);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'conversation-error');
});
