import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../../dev/testAccounts.mjs';
import { getButton, getTextbox, openList, pressRow, signIn } from '../../browser/appPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser, LONG_LIST_NAME } from '../extremeContent.mjs';
import { EXTREME_LISTS, openSingleTaskList, signInWithLists } from '../sampleLists.mjs';

test('task form', async ({ page }) => {
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await openList(page, 'Biology exam');
  await pressRow(page, 'Edit Hand in lab report');
  await captureScreen(page, 'task');
  await getButton(page, 'Add a step').click();
  await captureScreen(page, 'task-steps', getTextbox(page, 'Step 1'));
  await getTextbox(page, 'Step 3').fill('Proofread');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').waitFor();
  await captureScreen(page, 'task-discard');
});

test('task that cannot be saved', async ({ page }) => {
  const { user, task } = await openSingleTaskList(page);
  await pressRow(page, 'Edit Return the parcel');
  await getTextbox(page, 'Title').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'task-invalid');
  await getTextbox(page, 'Title').fill('Return both parcels');
  await user.applyMutation('deleteTask', task.id);
  await getButton(page, 'Save as new task').waitFor();
  await captureScreen(page, 'task-deleted');
});

test('task with extreme content', async ({ page }) => {
  await signInWithLists(page, await createExtremeUser(), EXTREME_LISTS);
  await openList(page, LONG_LIST_NAME);
  await pressRow(page, 'Edit Ask the landlord');
  await captureScreen(page, 'task-extreme');
  await captureScreen(page, 'task-extreme-steps', getButton(page, `List, ${LONG_LIST_NAME}`));
  await getButton(page, 'Delete task').click();
  await captureScreen(page, 'task-delete');
  await getButton(page, 'Cancel').click();
  await pressRow(page, 'List,');
  await captureScreen(page, 'task-move');
});
