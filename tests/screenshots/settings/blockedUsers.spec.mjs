import { test } from '@playwright/test';
import { getButton, openTab, pressRow, signIn } from '../../browser/appPage.mjs';
import { createTestUser, matchUsers } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { CJK_NAME, LONGEST_NAME, RIGHT_TO_LEFT_NAME } from '../extremeContent.mjs';
import { suspendQueries } from '../interceptRequests.mjs';

async function openBlockedUsers(page, user) {
  await signIn(page, user.googleAccount);
  await openTab(page, 'Profile');
  await pressRow(page, 'Blocked users');
}

test('blocked users', async ({ page, context }) => {
  const user = await createTestUser();
  for (const displayName of ['Jonas Richter', RIGHT_TO_LEFT_NAME, CJK_NAME, LONGEST_NAME]) {
    const matchId = await matchUsers(user, await createTestUser({ displayName }));
    await user.callFunction('blockUser', { matchId });
  }
  await openBlockedUsers(page, user);
  await getButton(page, `Unblock ${LONGEST_NAME}`).waitFor();
  await captureScreen(page, 'blocked');
  await getButton(page, `Unblock ${LONGEST_NAME}`).click();
  await captureScreen(page, 'blocked-unblock');
  await getButton(page, 'Cancel').click();
  await context.setOffline(true);
  await captureScreen(page, 'blocked-offline');
});

test('unblock on a failing connection', async ({ page, context }) => {
  const user = await createTestUser();
  const matchId = await matchUsers(user, await createTestUser({ displayName: 'Jonas Richter' }));
  await user.callFunction('blockUser', { matchId });
  await openBlockedUsers(page, user);
  await page.route(/\/Write\/channel/, (route) => route.abort());
  await getButton(page, 'Unblock Jonas Richter').click();
  await getButton(page, 'Yes, unblock').click();
  await captureScreen(page, 'blocked-unblock-busy');
  await context.setOffline(true);
  await captureScreen(page, 'blocked-unblock-offline');
});

test('no blocked users', async ({ page }) => {
  await openBlockedUsers(page, await createTestUser());
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'blocked-empty');
});

test('blocked users before the first download', async ({ page, context }) => {
  await suspendQueries(page, 'blocks');
  await openBlockedUsers(page, await createTestUser());
  await captureScreen(page, 'blocked-loading');
  await context.setOffline(true);
  await captureScreen(page, 'blocked-error', getButton(page, 'Retry'));
});
