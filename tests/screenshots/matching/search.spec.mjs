import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { openChatTab, selectCodingTopic } from '../../browser/matchingPage.mjs';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { cancelSearches, createSearchUser } from '../../support/searchUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { captureStep } from './captureStep.mjs';

let user;

test.beforeEach(async ({ page }) => {
  user = await createSearchUser('web');
  await openChatTab(page, user.googleAccount);
  await selectCodingTopic(page);
});

test.afterEach(cancelSearches);

test('search that cannot start', async ({ page, context }) => {
  await captureScreen(page, 'matching-topic');
  await page.route('**/startSearch', (route) => route.abort());
  await getButton(page, 'Search').click();
  await page.getByText("Couldn't connect").waitFor();
  await captureScreen(page, 'matching-topic-error');
  await context.setOffline(true);
  await captureScreen(page, 'matching-topic-offline');
  await context.setOffline(false);
  await user.applyMutation('updateProfile', user.userId, { discoverable: false });
  await captureStep(page, "You're hidden from matching", 'matching-hidden');
});

test('search without a candidate', async ({ page, context }) => {
  const entryPath = `matchQueue/${user.userId}`;
  await Promise.all([page.waitForResponse('**/startSearch'), getButton(page, 'Search').click()]);
  await captureStep(page, 'Searching…', 'matching-searching');
  await page.route('**/pollSearch', (route) => route.abort());
  await page.getByText('Trying again…').waitFor();
  await captureScreen(page, 'matching-searching-error');
  await context.setOffline(true);
  await captureScreen(page, 'matching-searching-offline');
  await page.unroute('**/pollSearch');
  await context.setOffline(false);
  await writeDocument(entryPath, { expiresAt: Date.now() });
  await captureStep(page, 'No buddies free now', 'matching-timeout');
});
