import { test } from '@playwright/test';
import { getButton, openList, signIn } from '../../browser/appPage.mjs';
import { createTestUser } from '../../support/testUsers.mjs';
import { captureScreen, captureToast } from '../captureScreen.mjs';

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
  await context.setOffline(true);
  await getButton(page, 'Delete task').click();
  await getButton(page, 'Delete').click();
  await captureToast(page, 'timer-bar-toast', 'Task deleted');
  await page.getByRole('button', { name: 'Open Focus' }).click();
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  await captureScreen(page, 'timer-focus-deleted');
});
