import { test } from '@playwright/test';
import { getButton, getTextbox } from '../../browser/appPage.mjs';
import { openChatTab } from '../../browser/matchingPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { captureStep } from './captureStep.mjs';

async function submitCode(page, codeText) {
  await getTextbox(page, 'Invite code').fill(codeText);
  await getButton(page, 'Accept invite').click();
}

test.beforeEach(async ({ page }) => {
  await openChatTab(page, (await createTestUser()).googleAccount);
});

test('typed invite code', async ({ page }) => {
  await getButton(page, 'Enter a code').click();
  await captureStep(page, 'Enter a code', 'invite-enter');
  await submitCode(page, 'WXYZ');
  await captureScreen(page, 'invite-enter-invalid');
  const { resumeCall } = await suspendCall(page, 'acceptInvite');
  await submitCode(page, 'WXYZ-6789');
  await captureScreen(page, 'invite-enter-busy');
  await resumeCall();
  await page.getByText("We couldn't find that code").waitFor();
  await captureScreen(page, 'invite-enter-refused');
});

test('invite link', async ({ page, context }) => {
  await page.goto('/invite/WXYZ6789');
  await captureStep(page, "You're invited", 'invite-link');
  await context.setOffline(true);
  await captureScreen(page, 'invite-link-offline');
});
