import { test } from '@playwright/test';
import { addTask, getButton } from '../../browser/appPage.mjs';
import { signInToConversation } from '../../browser/conversationPage.mjs';
import { createTestConversation } from '../../support/testConversation.mjs';
import { setBalance } from '../../support/testWall.mjs';
import { captureScreen } from '../captureScreen.mjs';
import {
  LONG_TASK_TITLE,
  LONGEST_NAME,
  RIGHT_TO_LEFT_NAME,
  RIGHT_TO_LEFT_TASK_TITLE,
} from '../extremeContent.mjs';
import { openSampleConversation } from './sampleConversation.mjs';

test('shared list', async ({ page, context }) => {
  await openSampleConversation(page);
  await getButton(page, 'Shared list').click();
  await captureScreen(page, 'shared-list');
  await context.setOffline(true);
  await addTask(page, "Review each other's code");
  await captureScreen(page, 'shared-list-offline');
  await getButton(page, 'List options').click();
  await captureScreen(page, 'shared-list-menu');
});

test('shared list with extreme content', async ({ page }) => {
  const { user, partner, matchId, listId } = await createTestConversation(RIGHT_TO_LEFT_NAME);
  await setBalance(user, 99_999);
  await signInToConversation(page, user, partner);
  await getButton(page, 'Shared list').click();
  await captureScreen(page, 'shared-list-empty');

  await partner.applyMutation('updateProfile', partner.userId, { displayName: LONGEST_NAME });
  await partner.createTask({ listId, title: LONG_TASK_TITLE, important: true });
  const task = await user.createTask({ listId, title: RIGHT_TO_LEFT_TASK_TITLE });
  await partner.applyMutation('updateTask', task.id, { done: true });
  await page.getByText('Done · 1').waitFor();
  await captureScreen(page, 'shared-list-extreme');
  await partner.callFunction('endMatch', { matchId });
  await page.getByText('Shared with').waitFor({ state: 'hidden' });
  await captureScreen(page, 'shared-list-copy');
});
