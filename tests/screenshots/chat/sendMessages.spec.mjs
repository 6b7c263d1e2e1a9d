import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { getComposer, submitMessage } from '../../browser/conversationPage.mjs';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { openSampleConversation } from './sampleConversation.mjs';

test('message on a failing connection', async ({ page, context }) => {
  await openSampleConversation(page);
  const { abortCall } = await suspendCall(page, 'sendMessage');
  await submitMessage(page, 'Halfway there');
  await captureScreen(page, 'conversation-sending');
  await abortCall();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'conversation-failed');
  await context.setOffline(true);
  await getComposer(page).fill('My train is in a tunnel, so this will have to wait for a minute');
  await captureScreen(page, 'conversation-offline');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'chat-index-unsent');
});

test('message above a limit', async ({ page }) => {
  const { user } = await openSampleConversation(page);
  await getComposer(page).fill('All work and no play. '.repeat(92));
  await captureScreen(page, 'conversation-too-long');
  const requestTimes = Array(30).fill(Date.now());
  await writeDocument(`users/${user.userId}/rateLimits/sendMessage`, { requestTimes });
  await submitMessage(page, 'One more thing');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'conversation-rate-limit');
});
