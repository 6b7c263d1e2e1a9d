import { test } from '@playwright/test';
import { getButton, getTextbox, pressRow } from '../../browser/appPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'New account').click();
});

test('profile setup', async ({ page }) => {
  await getTextbox(page, 'Display name').fill('Maya Okafor');
  await getButton(page, 'Study').click();
  await getButton(page, 'Coding').click();
  await captureScreen(page, 'profile-setup');

  const { abortCall } = await suspendCall(page, 'createProfile');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-setup-busy');
  await abortCall();
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-setup-error', getButton(page, 'Use another account'));
});

test('profile fields', async ({ page }) => {
  for (const topic of ['Study', 'Work', 'Coding', 'Writing']) await getButton(page, topic).click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'profile-setup-invalid', getButton(page, 'Study'));
  await pressRow(page, 'Timezone');
  await captureScreen(page, 'profile-timezone');
  await getTextbox(page, 'Search city or country').fill('Atlantis');
  await captureScreen(page, 'profile-timezone-empty');
});
