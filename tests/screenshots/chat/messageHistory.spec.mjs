import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import {
  getMessage,
  scrollMessages,
  signInToConversation,
} from '../../browser/conversationPage.mjs';
import { createTestConversation } from '../../support/testConversation.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { LONG_TASK_TITLE, LONGEST_NAME } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';

test('long history with extreme content', async ({ page, context }) => {
  const conversation = await createTestConversation(LONGEST_NAME);
  const { user, partner, matchId } = conversation;
  await conversation.insertNumberedMessages(60);
  await user.callFunction('markConversationRead', { matchId, sequenceNumber: 60 });
  await conversation.insertMessages([
    { sender: user, text: `https://example.com/${'long'.repeat(16)}` },
    { sender: partner, text: 'صباح الخير! ما الذي تعمل عليه اليوم؟ لنبدأ معًا بعد خمس دقائق' },
    { sender: partner, text: '今日は三時間集中して、レポートを書き終えるつもりです 📚' },
    { sender: partner, type: 'taskCompleted', text: LONG_TASK_TITLE },
    { sender: user, text: 'k' },
  ]);
  await signInToConversation(page, user, partner);
  await getMessage(page, 'k').waitFor();
  await suspendQueries(page, 'messages');
  await captureScreen(page, 'conversation-extreme');

  await scrollMessages(page, -500);
  await getButton(page, 'Jump to latest').waitFor();
  await conversation.sendMessage(partner, 'Still there?');
  await captureScreen(page, 'conversation-scrolled');
  await scrollMessages(page, -10_000);
  await captureScreen(page, 'conversation-paging');
  await context.setOffline(true);
  await page.getByText("Couldn't load earlier messages").waitFor();
  await scrollMessages(page, -10_000);
  await captureScreen(page, 'conversation-paging-error');
});
