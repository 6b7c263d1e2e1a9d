import { test } from '@playwright/test';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { openSingleTaskList } from '../sampleLists.mjs';

test('render error', async ({ page }) => {
  const { task } = await openSingleTaskList(page);
  await writeDocument(`tasks/${task.id}`, { steps: null, revision: 2 });
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'render-error');
});
