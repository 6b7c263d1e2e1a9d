import { randomUUID } from 'node:crypto';
import { MAX_SHARED_LIST_TASK_COUNT } from '@focus-buddy-do/functions/domain/lists';
import { test } from '@playwright/test';
import { addTask, getButton } from '../../browser/appPage.mjs';
import { signInToConversation } from '../../browser/conversationPage.mjs';
import { readDocument, writeDocuments } from '../../support/adminDatabase.mjs';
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

test('full shared list', async ({ page }) => {
  const { user, partner, listId } = await createTestConversation();
  const { id: taskId } = await partner.createTask({ listId, title: 'Exercise 1' });
  const task = await readDocument(`tasks/${taskId}`);
  const copies = Array.from({ length: MAX_SHARED_LIST_TASK_COUNT - 1 }, (_, index) => ({
    ...task,
    id: randomUUID(),
    title: `Exercise ${index + 2}`,
  }));
  await writeDocuments(copies.map((copy) => [`tasks/${copy.id}`, copy]));
  await signInToConversation(page, user, partner);
  await getButton(page, 'Shared list').click();
  await page.getByRole('checkbox').first().waitFor();
  await addTask(page, 'One more exercise');
  await captureScreen(page, 'shared-list-full');
});
