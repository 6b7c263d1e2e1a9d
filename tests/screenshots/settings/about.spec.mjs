import { test } from '@playwright/test';
import { openTab, pressRow, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';

test('about', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await openTab(page, 'Profile');
  await pressRow(page, 'About');
  await captureScreen(page, 'about');
  await captureScreen(page, 'about-data', page.getByText('What buddies see'));
});
