import { test } from '@playwright/test';
import { addTask, getButton, getTextbox, pressRow } from '../../browser/appPage.mjs';
import { captureScreen, captureToast } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { openSingleTaskList } from '../sampleLists.mjs';

const LONG_NOTES = 'Take the receipt, the label and the box that it came in. '.repeat(4);

test('unsaved edits', async ({ page }) => {
  const { user, task } = await openSingleTaskList(page);
  await page.route('**/applyMutations', (route) => route.abort());
  await addTask(page, 'Buy stamps');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sync-retry');
  const { abortCall } = await suspendCall(page, 'applyMutations');
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'sync-retry-busy');
  await abortCall();

  await pressRow(page, 'Edit Return the parcel');
  await getTextbox(page, 'Notes').fill(LONG_NOTES);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit Return the parcel, Pending').waitFor();
  await user.applyMutation('deleteList', task.listId);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `queue/${user.userId}/9`);
  await page.unroute('**/applyMutations');
  await page.reload();
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'sync-refused');
  await user.createList('Errands');
  await page.getByText('Errands').waitFor();
  await getButton(page, 'Review').click();
  await captureScreen(page, 'sync-refused-sheet');
  await getButton(page, 'Save as new task').first().click();
  await captureToast(page, 'sync-recovered', 'Saved to Errands');
});

test('full storage', async ({ page }) => {
  await openSingleTaskList(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage quota exceeded');
    };
  });
  await addTask(page, 'Buy stamps');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sync-storage-full');
});
