import { test } from '@playwright/test';
import { getButton, getTextbox } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { EXTREME_LISTS, ORDINARY_LISTS, signInWithLists } from '../sampleLists.mjs';

test('task search', async ({ page }) => {
  await signInWithLists(page, await createTestUser(), { ...ORDINARY_LISTS, ...EXTREME_LISTS });
  await getButton(page, 'Search').click();
  await captureScreen(page, 'search-start');
  await getTextbox(page, 'Search tasks').fill('plant');
  await captureScreen(page, 'search');
  await getTextbox(page, 'Search tasks').fill('planet');
  await captureScreen(page, 'search-empty');
  await getTextbox(page, 'Search tasks').fill('contract');
  await captureScreen(page, 'search-extreme');
});
