import { test } from '@playwright/test';
import { getButton, getTextbox } from '../../browser/appPage.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { LONG_TASK_TITLE, LONGEST_NAME, RIGHT_TO_LEFT_TASK_TITLE } from '../extremeContent.mjs';
import { openNewConversation } from '../chat/sampleConversation.mjs';
import { suspendQueries } from '../interceptRequests.mjs';

test('task picker in a conversation', async ({ page }) => {
  const { user, partner, listId } = await openNewConversation(page);
  const searchField = getTextbox(page, 'Find or add a task');
  await getButton(page, 'Start').click();
  await captureScreen(page, 'timer-picker-empty');

  await user.createTask({ listId, title: 'Fix the login form', estimateMin: 45 });
  await partner.createTask({ listId, title: 'Write API tests' });
  const { id: ownListId } = await user.createList('Biology exam');
  await user.createTask({ listId: ownListId, title: 'Read ch. 3', repeatRule: 'daily' });
  await getButton(page, 'Start Read ch. 3').waitFor();
  await captureScreen(page, 'timer-picker');
  await searchField.fill('Write');
  await captureScreen(page, 'timer-picker-search');
  await searchField.fill(LONG_TASK_TITLE.repeat(2));
  await captureScreen(page, 'timer-picker-invalid');

  await searchField.clear();
  await partner.applyMutation('updateProfile', partner.userId, { displayName: LONGEST_NAME });
  for (const title of [LONG_TASK_TITLE, RIGHT_TO_LEFT_TASK_TITLE]) {
    await partner.createTask({ listId, title, important: true, estimateMin: 600 });
  }
  await captureScreen(page, 'timer-picker-extreme');
});

test('task picker without loaded tasks', async ({ page, context }) => {
  await suspendQueries(page, 'tasks');
  await openNewConversation(page);
  await getButton(page, 'Start').click();
  await captureScreen(page, 'timer-picker-loading');
  await context.setOffline(true);
  await captureScreen(page, 'timer-picker-error');
});
