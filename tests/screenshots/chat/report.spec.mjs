import { test } from '@playwright/test';
import { getButton, getTextbox } from '../../browser/appPage.mjs';
import { selectMenuAction } from '../../browser/conversationPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { openNewConversation } from './sampleConversation.mjs';

test.beforeEach(async ({ page }) => {
  await openNewConversation(page);
  await selectMenuAction(page, 'Report');
});

test('report that cannot be sent', async ({ page, context }) => {
  await captureScreen(page, 'safety-report');
  await getTextbox(page, 'Details').fill('Keeps sending links. '.repeat(60));
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'safety-report-invalid');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await getTextbox(page, 'Details').clear();
  await context.setOffline(true);
  await captureScreen(page, 'safety-report-offline');
});

test('report that succeeds on the second attempt', async ({ page }) => {
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await getTextbox(page, 'Details').fill('Keeps sending links to a paid course.');
  const { abortCall } = await suspendCall(page, 'reportMatch');
  await getButton(page, 'Send report').click();
  await captureScreen(page, 'safety-report-busy');
  await abortCall();
  await page.getByText("Couldn't connect").waitFor();
  await captureScreen(page, 'safety-report-error');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Not now').waitFor();
  await captureScreen(page, 'safety-block-offer');
});
