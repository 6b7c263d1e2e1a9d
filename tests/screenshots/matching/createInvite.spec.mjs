import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { openChatTab } from '../../browser/matchingPage.mjs';
import { queryDocuments } from '../../support/adminDatabase.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen, captureToast } from '../captureScreen.mjs';
import { RIGHT_TO_LEFT_NAME } from '../extremeContent.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { captureStep } from './captureStep.mjs';

let user;

test.beforeEach(async ({ page }) => {
  user = await createTestUser();
  await openChatTab(page, user.googleAccount);
  await getButton(page, 'Invite a friend').click();
});

async function acceptInvite() {
  const invitee = await createTestUser({ displayName: RIGHT_TO_LEFT_NAME });
  const [invite] = await queryDocuments('invites', ['inviterId', '==', user.userId]);
  await invitee.callFunction('acceptInvite', { inviteCode: invite.id });
}

test('accepted invite', async ({ page }) => {
  await captureStep(page, 'Focus with a friend', 'invite-create');
  await getButton(page, 'Create invite').click();
  await captureStep(page, 'Your invite is ready', 'invite-share');
  await page.evaluate(() => {
    navigator.share = () => Promise.reject(new Error('The share sheet is unavailable'));
  });
  await getButton(page, 'Share invite').click();
  await page.getByText("Couldn't share the invite").waitFor();
  await captureScreen(page, 'invite-share-error');

  await acceptInvite();
  await captureStep(page, 'Your friend joined', 'invite-joined');
});

test('invite accepted on another screen', async ({ page }) => {
  await getButton(page, 'Create invite').click();
  await getButton(page, 'Share invite').waitFor();
  await getButton(page, 'Back').click();
  await acceptInvite();
  await captureToast(page, 'invite-accepted-toast', 'accepted your invite');
});

test('invite on a failing connection', async ({ page, context }) => {
  const { abortCall } = await suspendCall(page, 'createInvite');
  await getButton(page, 'Create invite').click();
  await captureScreen(page, 'invite-create-busy');
  await abortCall();
  await page.getByText("Couldn't connect").waitFor();
  await captureScreen(page, 'invite-create-error');
  await context.setOffline(true);
  await captureScreen(page, 'invite-create-offline');
});

test('expired invite', async ({ page }) => {
  await page.route('**/createInvite', async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, expiresAt: Date.now() } } });
  });
  await getButton(page, 'Create invite').click();
  await captureStep(page, 'Your invite has expired', 'invite-expired');
});
