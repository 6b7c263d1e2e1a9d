import { test } from '@playwright/test';
import { getButton, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { chooseFile } from './chooseFile.mjs';

const TODOIST_CSV = [
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE,DURATION,DURATION_UNIT',
  'task,Mock exam,,1,1,tomorrow,90,minute',
  'task,Revise algebra,,4,2,,,',
  'task,Book the study room,,4,1,after the holidays,,',
  `task,Reading list,${'n'.repeat(1000)} Campbell chapters 12 to 14,4,1,,,`,
  'task,Water plants,,4,1,every monday,,',
].join('\n');

test('import', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Import tasks').click();
  await captureScreen(page, 'transfer');
  await getButton(page, 'Paste lines').click();
  await captureScreen(page, 'transfer-paste');
  await getButton(page, 'Dismiss').click();
  await chooseFile(page, 'Large.txt', 'Milk\n'.repeat(10_001));
  await captureScreen(page, 'transfer-refused', page.getByRole('alert'));
  await chooseFile(page, 'School.csv', TODOIST_CSV);
  await captureScreen(page, 'transfer-preview');

  const { resumeCall } = await suspendCall(page, 'applyMutations');
  await getButton(page, 'Import').click();
  await captureScreen(page, 'transfer-syncing', page.getByText('Syncing your import'));
  await resumeCall();
  await captureScreen(page, 'transfer-complete', page.getByText('Import complete'));
});

test('open file picker', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Import tasks').click();
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Choose a file').click()]);
  await captureScreen(page, 'transfer-busy');
});
