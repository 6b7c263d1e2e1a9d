import { test } from '@playwright/test';
import { getButton, openTab, pressRow } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { CJK_TASK_TITLE, LONG_TASK_TITLE, RIGHT_TO_LEFT_TASK_TITLE } from '../extremeContent.mjs';
import { getDate, signInWithLists } from '../sampleLists.mjs';
import { chooseFile } from './chooseFile.mjs';

function createLargeExport() {
  const tasks = Array.from({ length: 1200 }, (_, index) => ({
    title: [RIGHT_TO_LEFT_TASK_TITLE, CJK_TASK_TITLE][index % 2],
    dueDate: getDate(-400),
    estimateMin: 600,
  }));
  const emptyLists = Array(999).fill({ name: 'Archive', tasks: [] });
  const lists = [{ name: LONG_TASK_TITLE, tasks }, ...emptyLists];
  return JSON.stringify({ format: 'focus-buddy-do', version: 1, lists });
}

test('large transfer offline', async ({ page, context }) => {
  await signInWithLists(page, await createTestUser(), { Home: [{ title: 'Buy milk' }] });
  await page.getByRole('button', { name: 'Home, 1 open' }).waitFor();
  await context.setOffline(true);
  await openTab(page, 'Profile');
  await pressRow(page, 'Import and export');
  await chooseFile(page, 'export.json', createLargeExport());
  await getButton(page, 'Import').waitFor();
  await captureScreen(page, 'transfer-preview-extreme');
  await getButton(page, 'Import').click();
  await captureScreen(page, 'transfer-offline', page.getByText('0 of 1,200 tasks'));
  await getButton(page, 'Export all lists').click();
  await getButton(page, 'Part 1 of 2').click();
  await captureScreen(page, 'transfer-export-parts');
  await getButton(page, 'Done').click();
  await getButton(page, 'Go to my lists').click();
  await captureScreen(page, 'index-pending-extreme');
});
