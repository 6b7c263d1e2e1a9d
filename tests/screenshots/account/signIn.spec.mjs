import { test } from '@playwright/test';
import { getButton, signIn } from '../../browser/appPage.mjs';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall, suspendQueries } from '../interceptRequests.mjs';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Continue with Google').waitFor();
  await captureScreen(page, 'sign-in');
  await page.getByRole('link', { name: 'Community rules' }).click();
  await captureScreen(page, 'sign-in-rules');
  await getButton(page, 'Got it').click();

  const { abortCall } = await suspendCall(page, 'accounts:signInWithIdp*');
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'New account').click();
  await captureScreen(page, 'sign-in-busy');
  await abortCall();
  await page.getByText('Sign-in failed, try again').waitFor();
  await captureScreen(page, 'sign-in-error');
});

test('profile loading', async ({ page, context }) => {
  await suspendQueries(page, 'users');
  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'New account').click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'profile-loading');
  await context.setOffline(true);
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'profile-loading-offline');
});

test('expired session', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await page.evaluate(() =>
    localStorage.removeItem(Object.keys(localStorage).find((key) => key.includes('authUser'))),
  );
  await page.reload();
  await page.getByText('You were signed out').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('disabled account', async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user.googleAccount);
  await writeDocument(`users/${user.userId}`, { disabledAt: Date.now(), revision: 100 });
  await page.getByText('This account was disabled').waitFor();
  await captureScreen(page, 'sign-in-disabled');
});
