import { test } from '@playwright/test';
import { getButton, openTab } from '../../browser/appPage.mjs';
import { openWall } from '../../browser/wallPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { failQueries, omitQueryResults, suspendQueries } from '../interceptRequests.mjs';

async function openMarket(page) {
  await openWall(page, (await createTestUser()).googleAccount, 'Market');
}

test('Wall without loaded posters', async ({ page, context }) => {
  await suspendQueries(page, 'posters');
  await openMarket(page);
  await captureScreen(page, 'wall-market-loading');
  await openTab(page, 'Build');
  await captureScreen(page, 'wall-build-loading');
  await openTab(page, 'My Wall');
  await captureScreen(page, 'wall-board-loading');
  await context.setOffline(true);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'wall-offline');
});

test('Wall after a listener error', async ({ page }) => {
  await failQueries(page, 'posters');
  await openMarket(page);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'wall-error');
});

test('Wall without published posters', async ({ page }) => {
  await omitQueryResults(page, 'posters');
  await openMarket(page);
  await page.getByText('No posters yet').waitFor();
  await captureScreen(page, 'wall-market-empty');
  await openTab(page, 'Build');
  await captureScreen(page, 'wall-build-empty');
  await openTab(page, 'My Wall');
  await captureScreen(page, 'wall-board-empty');
});
