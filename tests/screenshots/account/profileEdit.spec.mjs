import { test } from '@playwright/test';
import { getButton, openTab, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';

async function choosePhoto(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await fileChooser).setFiles(file);
}

async function openProfileEdit(page, user) {
  await signIn(page, user.googleAccount);
  await openTab(page, 'Profile');
  await getButton(page, 'Edit profile').click();
}

test('profile edit', async ({ page }) => {
  await openProfileEdit(page, await createTestUser());
  await captureScreen(page, 'profile-edit');
  await choosePhoto(page, 'README.md');
  await page.getByText("That photo couldn't be used").waitFor();
  await captureScreen(page, 'profile-photo-error');
  await choosePhoto(page, 'assets/icon.png');
  await getButton(page, 'Remove photo').waitFor();
  await captureScreen(page, 'profile-photo');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-photo', getButton(page, 'Edit profile'));
});

test('open photo picker', async ({ page }) => {
  await openProfileEdit(page, await createTestUser());
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Add a photo').click()]);
  await captureScreen(page, 'profile-photo-busy');
});

test('extreme profile without photo access', async ({ page }) => {
  const user = await createExtremeUser({ timezone: 'America/Argentina/Buenos_Aires' });
  await openProfileEdit(page, user);
  await captureScreen(page, 'profile-edit-extreme', getButton(page, 'Timezone, Buenos Aires'));
  await page.evaluate(() => Object.assign(globalThis, { isPhotoAccessDenied: true }));
  await getButton(page, 'Add a photo').click();
  await captureScreen(page, 'profile-photo-denied', getButton(page, 'Add a photo'));
});
