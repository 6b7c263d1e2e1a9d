import { test } from '@playwright/test';
import { getButton, getTextbox, openTab, signIn } from '../browser/appPage.mjs';
import { readDocument, writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { captureScreen } from './captureScreen.mjs';

const LONGEST_NAME = 'Wolfeschlegelsteinhausenberger';

async function blockNewUser(user, displayName) {
  const matchId = await matchUsers(user, await createTestUser({ displayName }));
  await user.callFunction('blockUser', { matchId });
}

async function openProfileTab(page, user) {
  await signIn(page, user.googleAccount);
  await openTab(page, 'Profile');
}

const openRow = (page, name) => page.getByRole('button', { name }).click();

test('settings', async ({ page }) => {
  const user = await createTestUser({ timezone: 'Europe/Berlin' });
  await user.createList('Home');
  await writeDocument(`users/${user.userId}`, { blocksBalance: 46 });
  await openProfileTab(page, user);
  await captureScreen(page, 'settings');

  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'settings-profile-edit');
  await getButton(page, 'Close').click();
  await openRow(page, 'Appearance');
  await captureScreen(page, 'settings-appearance');
  await page.getByRole('radio', { name: 'System' }).click();
  await getButton(page, 'Daily goal, 3').click();
  await getTextbox(page, 'Tasks a day').fill('51');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'settings-goal-invalid');
});

test('account', async ({ page }) => {
  await openProfileTab(page, await createTestUser());
  await openRow(page, 'Blocked users');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'settings-blocked-empty');
  await getButton(page, 'Back').click();
  await openRow(page, 'About');
  await captureScreen(page, 'settings-about');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Delete account').click();
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'settings-delete');
  await getButton(page, 'Delete my account').click();
  await page.getByText('Your account was deleted.').waitFor();
  await captureScreen(page, 'settings-deleted');
});

test('extreme content', async ({ page }) => {
  const user = await createTestUser({
    displayName: LONGEST_NAME,
    timezone: 'America/Argentina/Buenos_Aires',
    topics: ['writing', 'fitness', 'coding'],
  });
  for (const name of [LONGEST_NAME, 'ليلى عبد الرحمن', '山田 太郎', 'Jonas Richter']) {
    await blockNewUser(user, name);
  }
  await writeDocument(`users/${user.userId}`, { blocksBalance: 99_999, dailyGoal: 50 });
  await openProfileTab(page, user);
  await page.evaluate(() => Object.assign(globalThis.pushFake, { permission: 'denied' }));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await getButton(page, 'Enable in system settings').waitFor();
  await captureScreen(page, 'settings-denied-extreme');
  await openRow(page, 'Blocked users, 4');
  await captureScreen(page, 'settings-blocked-extreme');

  const { revision } = await readDocument(`users/${user.userId}`);
  await writeDocument(`users/${user.userId}`, { disabledAt: Date.now(), revision: revision + 1 });
  await page.getByText('This account was disabled').waitFor();
  await captureScreen(page, 'settings-disabled');
});

test('offline', async ({ page, context }) => {
  await openProfileTab(page, await createTestUser());
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Visible in matching' }).click();
  await captureScreen(page, 'settings-offline');
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out-pending');
  await getButton(page, 'Stay signed in').click();
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'settings-delete-offline');
});
