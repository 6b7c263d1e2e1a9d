import { test } from '@playwright/test';
import { getButton, getTextbox, pressRow } from '../../browser/appPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { openSingleTaskList } from '../sampleLists.mjs';

test('task options', async ({ page }) => {
  await openSingleTaskList(page);
  await pressRow(page, 'Edit Return the parcel');
  await getButton(page, 'Pick a date').click();
  await captureScreen(page, 'task-date');
  await getButton(page, 'Done').click();
  await pressRow(page, 'Remind me');
  await captureScreen(page, 'task-time');
  await getButton(page, 'Done').click();
  await pressRow(page, 'Repeat');
  await captureScreen(page, 'task-repeat');
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await pressRow(page, 'Estimate');
  await captureScreen(page, 'task-estimate');
  await getTextbox(page, 'Estimated minutes').fill('601');
  await getButton(page, 'Dismiss').click();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'task-estimate-invalid');
});
