import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton, openTab, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';

async function openStats(page, googleAccount) {
  await signIn(page, googleAccount);
  await openTab(page, 'Stats');
}

test('stats with history', async ({ page, context }) => {
  await openStats(page, SEEDED_ACCOUNTS.maya);
  const chart = page.getByRole('slider');
  await chart.waitFor();
  await captureScreen(page, 'stats');
  await chart.click();
  await captureScreen(page, 'stats-selected-day', chart);
  await captureScreen(page, 'stats-focus', page.getByText('Focus this week'));
  await context.setOffline(true);
  await captureScreen(page, 'stats-offline', page.getByRole('alert'));
});

test('stats of a new account', async ({ page }) => {
  await openStats(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Pick a task').waitFor();
  await captureScreen(page, 'stats-empty');
});

test('stats before the first download', async ({ page, context }) => {
  await suspendQueries(page, 'dailyStats');
  await openStats(page, (await createTestUser()).googleAccount);
  await captureScreen(page, 'stats-loading');
  await context.setOffline(true);
  await captureScreen(page, 'stats-error', getButton(page, 'Retry'));
});

test('stats with extreme figures', async ({ page }) => {
  await openStats(page, (await createExtremeUser()).googleAccount);
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'stats-extreme');
  await captureScreen(page, 'stats-extreme-blocks', getButton(page, 'Blocks history'));
});
