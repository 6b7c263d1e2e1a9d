import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { addTask, getButton, getTextbox, openList, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser, LONG_LIST_NAME } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';
import { EXTREME_LISTS, openSingleTaskList, signInWithLists } from '../sampleLists.mjs';

const selectFilter = (page, label) => page.getByLabel(label, { exact: true }).click();

test('list with tasks', async ({ page, context }) => {
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await openList(page, 'Biology exam');
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'list');
  await selectFilter(page, 'Important');
  await captureScreen(page, 'list-important');
  await selectFilter(page, 'Done');
  await captureScreen(page, 'list-done');
  await selectFilter(page, 'All');
  await getTextbox(page, 'Add a task').fill('Mock exam friday 90m !');
  await captureScreen(page, 'list-quick-add');

  // These edits stay on the device, so the seeded account is unchanged.
  await context.setOffline(true);
  await addTask(page, 'Buy index cards !');
  await page.getByRole('checkbox', { name: 'Email the tutor' }).click();
  await captureScreen(page, 'list-offline');
});

test('list without tasks', async ({ page }) => {
  await signInWithLists(page, await createTestUser(), { Home: [] });
  await openList(page, 'Home');
  await captureScreen(page, 'list-empty');
  await selectFilter(page, 'Important');
  await captureScreen(page, 'list-empty-important');
  await selectFilter(page, 'Done');
  await captureScreen(page, 'list-empty-done');
  await addTask(page, 'Return the parcel');
  await page.getByRole('checkbox').click();
  await page.getByText('All done').waitFor();
  await captureScreen(page, 'list-all-done');
});

test('list before the first download', async ({ page, context }) => {
  await suspendQueries(page, 'tasks');
  await openSingleTaskList(page);
  await captureScreen(page, 'list-loading');
  await context.setOffline(true);
  await captureScreen(page, 'list-error', getButton(page, 'Retry'));
});

test('list with extreme content', async ({ page }) => {
  await signInWithLists(page, await createExtremeUser(), EXTREME_LISTS);
  await openList(page, LONG_LIST_NAME);
  await getTextbox(page, 'Add a task').fill('Too long '.repeat(20));
  await captureScreen(page, 'list-extreme');
});
