import { test } from '@playwright/test';
import { addTask, getButton, getTextbox, pressRow, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen, captureToast } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';
import { EXTREME_LISTS, ORDINARY_LISTS, signInWithLists } from '../sampleLists.mjs';

test('today with tasks', async ({ page }) => {
  await signInWithLists(page, await createTestUser(), ORDINARY_LISTS);
  await pressRow(page, 'Today, 4 tasks');
  await captureScreen(page, 'today');
  await getButton(page, 'Move to today').click();
  await captureToast(page, 'today-moved', 'Moved 1 task');
  await getTextbox(page, 'Add a task for today').fill('Practice paper 90m !');
  await getButton(page, 'Undo').click();
  await captureScreen(page, 'today-quick-add');
  await pressRow(page, 'List,');
  await captureScreen(page, 'today-list-picker');
});

test('today without tasks', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Plan today').click();
  await captureScreen(page, 'today-empty');
  await addTask(page, 'Water the plants');
  await page.getByRole('checkbox').click();
  await page.getByText('All done for today').waitFor();
  await captureScreen(page, 'today-all-done');
});

test('today before the first download', async ({ page }) => {
  await suspendQueries(page, 'tasks');
  await signInWithLists(page, await createTestUser(), { Home: [] });
  await pressRow(page, 'Today');
  await captureScreen(page, 'today-loading');
});

test('today with extreme content', async ({ page }) => {
  await signInWithLists(page, await createExtremeUser(), EXTREME_LISTS);
  await pressRow(page, 'Today, 2 tasks');
  await captureScreen(page, 'today-extreme');
});
