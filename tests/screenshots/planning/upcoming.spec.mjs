import { test } from '@playwright/test';
import { pressRow } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { EXTREME_LISTS, ORDINARY_LISTS, signInWithLists } from '../sampleLists.mjs';

const LISTS_BY_SCREENSHOT_NAME = {
  upcoming: ORDINARY_LISTS,
  'upcoming-empty': { Home: [] },
  'upcoming-extreme': EXTREME_LISTS,
};

for (const [name, lists] of Object.entries(LISTS_BY_SCREENSHOT_NAME)) {
  test(name, async ({ page }) => {
    await signInWithLists(page, await createTestUser(), lists);
    await pressRow(page, 'Upcoming,');
    await captureScreen(page, name);
  });
}
