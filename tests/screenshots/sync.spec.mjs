import { test } from '@playwright/test';
import { addTask, getButton, getTextbox, openList, signIn } from '../browser/appPage.mjs';
import { writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import { captureScreen } from './captureScreen.mjs';

const LONG_NOTES = 'Compare mitosis with meiosis, then redraw the diagram from memory. '.repeat(4);

async function openNewList(page) {
  const user = await createTestUser();
  const list = await user.createList('Biology');
  const task = await user.createTask({ listId: list.id, title: 'Read ch. 3' });
  await signIn(page, user.googleAccount);
  await openList(page, 'Biology');
  await getButton(page, 'Edit Read ch. 3').waitFor();
  return { user, list, task };
}

test('unsaved edits', async ({ page }) => {
  const { user, list } = await openNewList(page);
  await page.route('**/applyMutations', (route) => route.abort());
  await addTask(page, 'Buy index cards');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'sync-retry');

  await getButton(page, 'Edit Read ch. 3').click();
  await getTextbox(page, 'Notes').fill(LONG_NOTES);
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit Read ch. 3, Pending').waitFor();
  await user.applyMutation('deleteList', list.id);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `queue/${user.userId}/9`);
  await page.unroute('**/applyMutations');
  await page.reload();
  await getButton(page, 'Review').waitFor();
  await captureScreen(page, 'sync-refused');
  await getButton(page, 'Review').click();
  await captureScreen(page, 'sync-refused-sheet');
});

test('render error', async ({ page }) => {
  const { task } = await openNewList(page);
  await writeDocument(`tasks/${task.id}`, { steps: null, revision: 2 });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'sync-render-error');
});
