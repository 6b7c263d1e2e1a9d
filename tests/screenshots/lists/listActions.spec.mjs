import { test } from '@playwright/test';
import { getButton, openList } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen, captureToast } from '../captureScreen.mjs';
import { LONG_LIST_NAME } from '../extremeContent.mjs';
import { openSingleTaskList, signInWithLists } from '../sampleLists.mjs';

test('list menu', async ({ page }) => {
  await signInWithLists(page, await createTestUser(), { [LONG_LIST_NAME]: [] });
  await openList(page, LONG_LIST_NAME);
  await getButton(page, 'List options').click();
  await captureScreen(page, 'list-menu');
  await getButton(page, 'Rename').click();
  await captureScreen(page, 'list-rename');
  await getButton(page, 'Save').click();
  await getButton(page, 'List options').click();
  await getButton(page, 'Delete list').click();
  await captureScreen(page, 'list-delete');
});

test('list deleted on another device', async ({ page }) => {
  const { user, task } = await openSingleTaskList(page);
  await user.applyMutation('deleteList', task.listId);
  await page.getByText('This list was deleted').waitFor();
  await captureScreen(page, 'list-deleted');
});

test('swipe to delete', async ({ page }) => {
  await openSingleTaskList(page);
  const row = getButton(page, 'Edit Return the parcel');
  await row.hover();
  const { x, y, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await captureScreen(page, 'list-swipe');
  await getButton(page, 'Delete').click();
  await captureToast(page, 'list-undo', 'Task deleted');
});
