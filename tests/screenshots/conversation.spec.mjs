import { test } from '@playwright/test';
import { getButton, getTextbox } from '../browser/appPage.mjs';
import {
  getComposer,
  getMessage,
  scrollMessages,
  signInToConversation,
  submitMessage,
} from '../browser/conversationPage.mjs';
import { writeDocument } from '../support/adminDatabase.mjs';
import { createTestConversation } from '../support/testConversation.mjs';
import { captureScreen } from './captureScreen.mjs';

const getPastTime = (minuteCount) => Date.now() - minuteCount * 60_000;

async function selectMenuAction(page, label) {
  await getButton(page, 'Conversation options').click();
  await getButton(page, label).click();
}

async function openOrdinaryConversation(page) {
  const conversation = await createTestConversation('Jonas R.');
  const { user, partner, matchId, listId } = conversation;
  await conversation.insertMessages([
    { sender: user, text: 'Same time tomorrow?', createdAt: getPastTime(1440) },
    { sender: partner, text: "Morning! What's on your plate?", createdAt: getPastTime(22) },
    {
      sender: user,
      text: "The login form. I've been putting it off all week",
      createdAt: getPastTime(21),
    },
    { sender: user, text: '40 minutes, no phone?', createdAt: getPastTime(20) },
    { sender: partner, text: 'Deal. Check in at half past?', createdAt: getPastTime(19) },
  ]);
  await partner.createTask({ listId, title: 'Write API tests', important: true });
  await user.createTask({ listId, title: 'Fix the login form' });
  const task = await user.createTask({ listId, title: 'Set up the repo' });
  await partner.applyMutation('updateTask', task.id, { done: true });
  await conversation.sendMessage(user, 'Nice one!');
  await user.callFunction('markConversationRead', { matchId, sequenceNumber: 7 });
  await signInToConversation(page, user, partner);
  await getMessage(page, 'Nice one!').waitFor();
  return conversation;
}

test('ordinary conversation', async ({ page, context }) => {
  await openOrdinaryConversation(page);
  await captureScreen(page, 'conversation');
  await getButton(page, 'Shared list').click();
  await captureScreen(page, 'conversation-shared-list');
  await getButton(page, 'Back').click();

  const pendingRoute = new Promise((resolve) => page.route('**/sendMessage', resolve));
  await submitMessage(page, 'Halfway there');
  await captureScreen(page, 'conversation-sending');
  await (await pendingRoute).abort();
  await captureScreen(page, 'conversation-failed');
  await context.setOffline(true);
  await getComposer(page).fill('My train is in a tunnel, so this will have to wait for a minute');
  await captureScreen(page, 'conversation-offline');
});

test('safety', async ({ page, context }) => {
  const { partner } = await openOrdinaryConversation(page);
  await getComposer(page).fill('I think I will stop for today');
  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'safety-menu');
  await getButton(page, 'Unmatch').click();
  await captureScreen(page, 'safety-unmatch');
  await context.setOffline(true);
  await captureScreen(page, 'safety-unmatch-offline');
  await context.setOffline(false);
  await getButton(page, 'Cancel').click();

  await selectMenuAction(page, 'Report');
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'safety-report-invalid');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await getTextbox(page, 'Details').fill('Keeps sending links to a paid course.');
  await captureScreen(page, 'safety-report');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Not now').waitFor();
  await captureScreen(page, 'safety-block-offer');
  await getButton(page, 'Block').click();
  await page.getByText('Jonas is blocked').waitFor();
  await page.getByText('Jonas is blocked').waitFor({ state: 'hidden' });
  await captureScreen(page, 'conversation-ended');

  await getButton(page, 'Discard').click();
  await partner.callFunction('deleteAccount', { confirmation: 'DELETE' });
  await page.getByRole('heading', { name: 'Deleted user' }).waitFor();
  await captureScreen(page, 'conversation-deleted-user');
});

test('empty conversation', async ({ page }) => {
  const { user, partner, matchId } = await createTestConversation();
  await signInToConversation(page, user, partner);
  await captureScreen(page, 'conversation-empty');
  await partner.callFunction('endMatch', { matchId });
  await page.getByRole('heading', { name: 'No messages' }).waitFor();
  await captureScreen(page, 'conversation-empty-ended');
});

test('conversation without loaded messages', async ({ page, context }) => {
  const { user, partner, matchId } = await createTestConversation();
  // The match counts a message that never arrives, which holds the loading state.
  await writeDocument(`matches/${matchId}`, { lastSequenceNumber: 1 });
  await signInToConversation(page, user, partner);
  await captureScreen(page, 'conversation-loading');
  await context.setOffline(true);
  await captureScreen(page, 'conversation-error');
});

test('extreme content', async ({ page, context }) => {
  const conversation = await createTestConversation('Wolfeschlegelsteinhausenberger');
  const { user, partner, matchId } = conversation;
  await conversation.insertNumberedMessages(60);
  await user.callFunction('markConversationRead', { matchId, sequenceNumber: 60 });
  await conversation.insertMessages([
    { sender: user, text: `https://example.com/${'long'.repeat(16)}` },
    { sender: partner, text: 'صباح الخير! ما الذي تعمل عليه اليوم؟ لنبدأ معًا بعد خمس دقائق' },
    { sender: partner, text: '今日は三時間集中して、レポートを書き終えるつもりです 📚' },
    { sender: partner, type: 'taskCompleted', text: 'Rewrite the summary '.repeat(6).trim() },
    { sender: user, text: 'k' },
  ]);
  await signInToConversation(page, user, partner);
  await getMessage(page, 'k').waitFor();
  await captureScreen(page, 'conversation-extreme');
  await getComposer(page).fill('All work and no play. '.repeat(92));
  await captureScreen(page, 'conversation-too-long');

  const requestTimes = Array(30).fill(Date.now());
  await writeDocument(`users/${user.userId}/rateLimits/sendMessage`, { requestTimes });
  await submitMessage(page, 'One more thing');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'conversation-rate-limit');
  await scrollMessages(page, -500);
  await getButton(page, 'Jump to latest').waitFor();
  await conversation.sendMessage(partner, 'Still there?');
  await captureScreen(page, 'conversation-scrolled');
  await context.setOffline(true);
  await scrollMessages(page, -10_000);
  await page.getByText("Couldn't load earlier messages").waitFor();
  await captureScreen(page, 'conversation-paging-error');
  await selectMenuAction(page, 'Block');
  await captureScreen(page, 'safety-block-extreme');
});
