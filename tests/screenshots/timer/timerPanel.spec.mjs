import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { startPastSession, writeTimerEvent } from '../../support/timerFixtures.mjs';
import { captureScreen, saveScreenshot } from '../captureScreen.mjs';
import { LONG_TASK_TITLE, LONGEST_NAME, RIGHT_TO_LEFT_TASK_TITLE } from '../extremeContent.mjs';
import { openNewConversation } from '../chat/sampleConversation.mjs';

const openFocus = (page) => page.getByRole('button', { name: 'Open Focus' }).click();

/** The panel takes one line in a short window, as it does above a phone's keyboard. */
async function captureShortWindow(page, name) {
  const viewport = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 480 });
  await page.getByText('Stop', { exact: true }).waitFor({ state: 'detached' });
  await saveScreenshot(page, `${name}.short.light`);
  await page.setViewportSize(viewport);
}

test('timers in a conversation', async ({ page }) => {
  const { user, partner, matchId, listId } = await openNewConversation(page);
  const partnerEvent = { taskTitle: 'Write API tests', elapsedSec: 1450 };
  const task = await user.createTask({ listId, title: 'Fix the login form', estimateMin: 45 });
  await partner.createTask({ listId, title: 'Write API tests' });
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

test('timers with extreme content', async ({ page }) => {
  const { user, partner, matchId, listId } = await openNewConversation(page, LONGEST_NAME);
  const task = await user.createTask({ listId, title: LONG_TASK_TITLE, estimateMin: 595 });
  await startPastSession(user, { taskId: task.id, elapsedSec: 42_000 });
  await writeTimerEvent(partner, matchId, {
    taskTitle: RIGHT_TO_LEFT_TASK_TITLE,
    elapsedSec: 40_000,
  });
  await captureScreen(page, 'timer-panel-extreme');
  await captureShortWindow(page, 'timer-panel-extreme');

  await startPastSession(user, { taskId: task.id, matchId, elapsedSec: 41_000 });
  await getButton(page, 'Shared list').click();
  await writeTimerEvent(partner, matchId, { taskTitle: LONG_TASK_TITLE, elapsedSec: 40_000 });
  await captureScreen(page, 'timer-shared-list-extreme');
  await openFocus(page);
  await captureScreen(page, 'timer-focus-extreme');
  await getButton(page, 'Stop').click();
  await captureScreen(page, 'timer-stop-extreme');
});
