import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../dev/testAccounts.mjs';
import { getButton, openTab, signIn } from '../browser/appPage.mjs';
import { writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import { captureScreen } from './captureScreen.mjs';

test('stats with history', async ({ page, context }) => {
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await openTab(page, 'Stats');
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'stats');
  await page.getByRole('slider').click();
  await page.getByText('Minutes by day').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'stats-selected-day');
  await getButton(page, 'Blocks history').click();
  await page.getByText('Task done').first().waitFor();
  await captureScreen(page, 'stats-history');
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await getButton(page, 'Blocks history').click();
  await captureScreen(page, 'stats-history-offline');
});

test('stats of a new account', async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user.googleAccount);
  await openTab(page, 'Stats');
  await getButton(page, 'Pick a task').waitFor();
  await captureScreen(page, 'stats-empty');
  await getButton(page, 'Blocks history').click();
  await page.getByText('No Blocks yet').waitFor();
  await captureScreen(page, 'stats-history-empty');
  await getButton(page, 'Back').click();

  await writeDocument(`users/${user.userId}`, {
    blocksBalance: 98_765,
    blocksEarnedTotal: 123_456,
    focusSecTotal: 9_000_000,
    currentStreak: 1095,
    bestStreak: 1095,
    lastStreakDate: new Date().toISOString().slice(0, 10),
    revision: 100,
  });
  await page
    .getByText('1,095 days')
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'stats-extreme');
});
