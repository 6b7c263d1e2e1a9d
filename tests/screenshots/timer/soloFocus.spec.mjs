import { test } from '@playwright/test';
import { getButton, openList, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';

test('solo focus', async ({ page, context }) => {
  const user = await createTestUser();
  const { id: listId } = await user.createList('Biology exam');
  await user.createTask({ listId, title: 'Read ch. 3' });
  await signIn(page, user.googleAccount);
  await getButton(page, 'Focus on a task').click();
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await captureScreen(page, 'timer-focus-ready');
  await getButton(page, 'Start').click();
  await getButton(page, 'Start Read ch. 3').click();
  await captureScreen(page, 'timer-focus-solo');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'timer-bar');

  await openList(page, 'Biology exam');
  await getButton(page, 'Pause timer').click();
  await page.getByRole('button', { name: 'Edit Read ch. 3' }).click();
  await captureScreen(page, 'timer-task-edit');
  await context.setOffline(true);
  await getButton(page, 'Delete task').click();
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'timer-bar-toast');
  await page.getByRole('button', { name: 'Open Focus' }).click();
  await captureScreen(page, 'timer-focus-deleted');
});
