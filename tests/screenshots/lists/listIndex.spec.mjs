import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton, getTextbox, signIn } from '../../browser/appPage.mjs';
import { createTestUser, matchUsers } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser, LONG_TASK_TITLE, LONGEST_NAME } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';
import { EXTREME_LISTS, openSingleTaskList, signInWithLists } from '../sampleLists.mjs';

test('first list', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await page.getByText('No lists yet').waitFor();
  await captureScreen(page, 'index-empty');
  await getButton(page, 'New list').click();
  await captureScreen(page, 'index-new-list');
  await getTextbox(page, 'List name').fill(LONG_TASK_TITLE);
  await getButton(page, 'Create list').click();
  await captureScreen(page, 'index-new-list-invalid');
});

test('index with lists', async ({ page }) => {
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await page.getByRole('button', { name: 'Biology exam, 5 open' }).waitFor();
  await captureScreen(page, 'index');
});

test('index before the first download', async ({ page, context }) => {
  await suspendQueries(page, 'lists');
  await signIn(page, (await createTestUser()).googleAccount);
  await captureScreen(page, 'index-loading');
  await context.setOffline(true);
  await captureScreen(page, 'index-error', getButton(page, 'Retry'));
});

test('daily goal reached offline', async ({ page, context }) => {
  const { user } = await openSingleTaskList(page);
  await user.applyMutation('updateProfile', user.userId, { dailyGoal: 1 });
  await page.getByText('0/1').waitFor({ state: 'attached' });
  await context.setOffline(true);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Back').click();
  await page.getByText('Goal reached', { exact: true }).waitFor();
  await captureScreen(page, 'index-goal-reached');
});

test('index with extreme content', async ({ page }) => {
  const user = await createExtremeUser({ timezone: 'Pacific/Chatham' });
  await matchUsers(user, await createTestUser({ displayName: LONGEST_NAME }));
  await signInWithLists(page, user, EXTREME_LISTS);
  await page.getByRole('button', { name: '3 open' }).waitFor();
  await captureScreen(page, 'index-extreme');
  await getButton(page, 'No').click();
  const lastPrivateRow = page.getByRole('button', { name: '0 open' }).first();
  await captureScreen(page, 'index-extreme-rows', lastPrivateRow);
});
