import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { selectMenuAction } from '../../browser/conversationPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { LONGEST_NAME } from '../extremeContent.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { openNewConversation } from './sampleConversation.mjs';

test('unmatch', async ({ page, context }) => {
  await openNewConversation(page);
  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'safety-menu');
  await getButton(page, 'Unmatch').click();
  await captureScreen(page, 'safety-unmatch');
  const { abortCall } = await suspendCall(page, 'endMatch');
  await getButton(page, 'Unmatch').click();
  await captureScreen(page, 'safety-unmatch-busy');
  await abortCall();
  await page.getByText("Couldn't connect").waitFor();
  await captureScreen(page, 'safety-unmatch-error');
  await context.setOffline(true);
  await captureScreen(page, 'safety-unmatch-offline');
});

test('block with extreme content', async ({ page }) => {
  await openNewConversation(page, LONGEST_NAME);
  await selectMenuAction(page, 'Community rules');
  await captureScreen(page, 'safety-rules');
  await getButton(page, 'Got it').click();
  await selectMenuAction(page, 'Block');
  await captureScreen(page, 'safety-block-extreme');
  await getButton(page, 'Block').click();
  await page.getByText('is blocked').waitFor();
  await page.getByText('is blocked').waitFor({ state: 'hidden' });
  await getButton(page, 'Conversation options').click();
  await captureScreen(page, 'safety-menu-blocked');
});
