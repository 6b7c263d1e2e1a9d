import { test } from '@playwright/test';
import { getButton, getTextbox, openTab, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await openTab(page, 'Profile');
});

test('sign-out', async ({ page, context }) => {
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
  await getButton(page, 'Stay signed in').click();
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Visible in matching' }).click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out-pending');
});

test('account deletion', async ({ page, context }) => {
  const confirmButton = getButton(page, 'Delete my account');
  await getButton(page, 'Delete account').click();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'account-delete');

  const { abortCall } = await suspendCall(page, 'deleteAccount');
  await confirmButton.click();
  await captureScreen(page, 'account-delete-busy', confirmButton);
  await abortCall();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'account-delete-error', confirmButton);
  await context.setOffline(true);
  await captureScreen(page, 'account-delete-offline', page.getByText('needs a connection'));

  await context.setOffline(false);
  await confirmButton.click();
  await page.getByText('Your account was deleted.').waitFor();
  await captureScreen(page, 'account-deleted');
});
