import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton, getTextbox, openTab, pressRow, signIn } from '../../browser/appPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';

test('preferences', async ({ page, context }) => {
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await openTab(page, 'Profile');
  await captureScreen(page, 'settings');
  await captureScreen(page, 'settings-account', getButton(page, 'Import and export'));
  await pressRow(page, 'Appearance');
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();
  await pressRow(page, 'Daily goal,');
  await captureScreen(page, 'settings-goal');
  await getTextbox(page, 'Tasks a day').fill('51');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-goal-invalid');

  // This edit stays on the device, so the seeded account is unchanged.
  await context.setOffline(true);
  await getTextbox(page, 'Tasks a day').fill('5');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-offline', page.getByRole('alert'));
});

test('extreme profile without notification permission', async ({ page }) => {
  const user = await createExtremeUser({ timezone: 'America/Argentina/Buenos_Aires' });
  await signIn(page, user.googleAccount);
  await openTab(page, 'Profile');
  await captureScreen(page, 'settings-extreme');
  await page.evaluate(() => Object.assign(globalThis.pushFake, { permission: 'denied' }));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await captureScreen(page, 'settings-denied', getButton(page, 'Enable in system settings'));
});
