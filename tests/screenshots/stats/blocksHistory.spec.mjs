import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton, openTab, signIn } from '../../browser/appPage.mjs';
import { writeDocuments } from '../../support/adminDatabase.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { CJK_TASK_TITLE, LONG_TASK_TITLE, RIGHT_TO_LEFT_TASK_TITLE } from '../extremeContent.mjs';
import { failQueries, suspendQueries } from '../interceptRequests.mjs';

const EXTREME_ENTRIES = [
  { refTitle: LONG_TASK_TITLE, reason: 'task_done', delta: 2 },
  { refTitle: RIGHT_TO_LEFT_TASK_TITLE, reason: 'task_undone', delta: -2 },
  { refTitle: CJK_TASK_TITLE, reason: 'task_done', delta: 1 },
  { refTitle: 'Highland Express', reason: 'tile_spent', delta: -10 },
];

async function openHistory(page, googleAccount) {
  await signIn(page, googleAccount);
  await openTab(page, 'Stats');
  await getButton(page, 'Blocks history').click();
}

test('history with entries', async ({ page, context }) => {
  await openHistory(page, SEEDED_ACCOUNTS.maya);
  await page.getByText('Task done').first().waitFor();
  await captureScreen(page, 'history');

  await failQueries(page, 'blockLedger');
  await page.getByText('Task done').first().hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'history-page-error', getButton(page, 'Retry'));
  await getButton(page, 'Back').click();
  await context.setOffline(true);
  await getButton(page, 'Blocks history').click();
  await captureScreen(page, 'history-offline');
});

test('empty history', async ({ page }) => {
  await openHistory(page, (await createTestUser()).googleAccount);
  await page.getByText('No Blocks yet').waitFor();
  await captureScreen(page, 'history-empty');
});

test('loading history', async ({ page }) => {
  await suspendQueries(page, 'blockLedger');
  await openHistory(page, (await createTestUser()).googleAccount);
  await captureScreen(page, 'history-loading');
});

test('history that fails to load', async ({ page }) => {
  await failQueries(page, 'blockLedger');
  await openHistory(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'history-error');
});

test('history with extreme content', async ({ page }) => {
  const { userId, googleAccount } = await createTestUser();
  await writeDocuments(
    EXTREME_ENTRIES.map((entry, index) => [
      `blockLedger/${userId}_${index}`,
      { ...entry, userId, createdAt: Date.now() - index },
    ]),
  );
  await openHistory(page, googleAccount);
  await page.getByText('Tile placed').waitFor();
  await captureScreen(page, 'history-extreme');
});
