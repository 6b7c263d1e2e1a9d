import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton, openTab, pressRow, signIn } from '../../browser/appPage.mjs';
import { captureScreen } from '../captureScreen.mjs';

test('failed export', async ({ page }) => {
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await openTab(page, 'Profile');
  await pressRow(page, 'Import and export');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('The disk is full');
    };
  });
  await getButton(page, 'Export all lists').click();
  await captureScreen(page, 'transfer-export-error', page.getByText("Couldn't share the file"));
});
