import { test } from '@playwright/test';
import { getButton, getTextbox, openList, openTab, signIn } from '../browser/appPage.mjs';
import { readDocument } from '../support/adminDatabase.mjs';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { startPastSession, writeTimerEvent } from '../support/timerFixtures.mjs';
import { captureScreen, saveScreenshot } from './captureScreen.mjs';

const LONG_TITLE =
  'Rewrite the discussion section of the lab report with the second set of results 実験レポート and send it to the tutor';

const openFocus = (page) => page.getByRole('button', { name: 'Open Focus' }).click();

/** The panel takes one line in a short window, as it does above a phone's keyboard. */
async function captureShortWindow(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 480 });
  await page.getByText('Pause', { exact: true }).waitFor({ state: 'detached' });
  await saveScreenshot(page, `${name}.short.light`);
  await page.setViewportSize(viewport);
}

async function openConversation(page, partnerName) {
  const user = await createTestUser();
  const partner = await createTestUser({ displayName: partnerName });
  const matchId = await matchUsers(user, partner);
  const { listId } = await readDocument(`matches/${matchId}`);
  await signIn(page, user.googleAccount);
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: partnerName }).click();
  await page.getByText('No timer yet').waitFor();
  return { user, partner, matchId, listId };
}

test('timers in a conversation', async ({ page }) => {
  const { user, partner, matchId, listId } = await openConversation(page, 'Jonas Richter');
  const partnerEvent = { taskTitle: 'Write API tests', elapsedSec: 1450 };
  await getButton(page, 'Start').click();
  await captureScreen(page, 'timer-picker-empty');

  const task = await user.createTask({ listId, title: 'Fix the login form', estimateMin: 45 });
  await partner.createTask({ listId, title: 'Write API tests' });
  const { id: ownListId } = await user.createList('Biology exam');
  await user.createTask({ listId: ownListId, title: 'Read ch. 3', repeatRule: 'daily' });
  await captureScreen(page, 'timer-picker');
  await getTextbox(page, 'Find or add a task').fill('Write');
  await captureScreen(page, 'timer-picker-search');
  await getButton(page, 'Dismiss').click({ position: { x: 10, y: 10 } });
  await writeTimerEvent(partner, matchId, { ...partnerEvent, elapsedSec: 900, ageSec: 60 });
  await captureScreen(page, 'timer-panel-idle');

  await startPastSession(user, { taskId: task.id, matchId, elapsedSec: 1120 });
  await writeTimerEvent(partner, matchId, { ...partnerEvent, state: 'stopped' });
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'timer-panel-paused');
  await captureShortWindow(page, 'timer-panel-paused');
  await getButton(page, 'Resume').click();
  await writeTimerEvent(partner, matchId, partnerEvent);
  await captureScreen(page, 'timer-panel');
  await captureShortWindow(page, 'timer-panel');
  await getButton(page, 'Shared list').click();
  await captureScreen(page, 'timer-shared-list');
  await openFocus(page);
  await writeTimerEvent(partner, matchId, { ...partnerEvent, elapsedSec: 1650 });
  await captureScreen(page, 'timer-focus');
  await getButton(page, 'Stop').click();
  await captureScreen(page, 'timer-stop');
});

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
  await openFocus(page);
  await captureScreen(page, 'timer-focus-deleted');
});

test('timers with extreme content', async ({ page }) => {
  const { user, partner, matchId, listId } = await openConversation(
    page,
    'Maximiliane-Wilhelmine Großman',
  );
  const { id: taskId } = await user.createTask({ listId, title: LONG_TITLE, estimateMin: 595 });
  await startPastSession(user, { taskId, elapsedSec: 42_000 });
  await writeTimerEvent(partner, matchId, {
    taskTitle: 'مراجعة الفصل الثالث من كتاب الأحياء',
    elapsedSec: 40_000,
  });
  await captureScreen(page, 'timer-panel-extreme');
  await captureShortWindow(page, 'timer-panel-extreme');

  await startPastSession(user, { taskId, matchId, elapsedSec: 41_000 });
  await getButton(page, 'Shared list').click();
  await writeTimerEvent(partner, matchId, { taskTitle: LONG_TITLE, elapsedSec: 40_000 });
  await captureScreen(page, 'timer-shared-list-extreme');
  await openFocus(page);
  await captureScreen(page, 'timer-focus-extreme');
});
