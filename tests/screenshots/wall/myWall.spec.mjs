import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { dragOver, openWall } from '../../browser/wallPage.mjs';
import { queryDocuments, readDocument, writeDocument } from '../../support/adminDatabase.mjs';
import { storeBuild, storeHungBuilds } from '../../support/testWall.mjs';
import { startPastSession } from '../../support/timerFixtures.mjs';
import { captureScreen, captureToast, saveScreenshot } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';
import { createUserWithWall, LONGEST_POSTER_TITLE } from './sampleWall.mjs';

test('wall in use', async ({ page, context }) => {
  await openWall(page, (await createUserWithWall()).googleAccount, 'My Wall');
  await page.getByText('Ready to hang').waitFor();
  await captureScreen(page, 'wall-board');
  await getButton(page, 'Spot 1: Window Cat').click();
  await captureScreen(page, 'wall-poster');
  await getButton(page, 'Move').click();
  await captureScreen(page, 'wall-board-choosing');
  await getButton(page, 'Cancel').click();

  // The pointer's position is valid for one viewport only.
  await dragOver(page, getButton(page, 'Hang The Lighthouse'), getButton(page, 'Spot 9: empty'));
  await page.mouse.move(296, 440, { steps: 20 });
  await saveScreenshot(page, 'wall-board-dragging.390x844.light');
  await page.mouse.up();
  await page.getByText('6 of 12 spots filled').waitFor();
  await captureScreen(page, 'wall-board-hung');

  await context.setOffline(true);
  await page.getByText('Reconnect to rearrange.').waitFor();
  await captureScreen(page, 'wall-board-offline');
  await getButton(page, 'Spot 1: Window Cat').click();
  await captureScreen(page, 'wall-poster-offline');
});

test('wall above a running timer', async ({ page }) => {
  const user = await createUserWithWall();
  const list = await user.createList('Biology exam');
  const task = await user.createTask({ listId: list.id, title: 'Read ch. 3' });
  await startPastSession(user, { taskId: task.id, elapsedSec: 600 });
  await openWall(page, user.googleAccount, 'My Wall');
  await page.getByText('Ready to hang').waitFor();
  await captureScreen(page, 'wall-board-timer');
});

test('full wall with extreme content', async ({ page }) => {
  const user = await createExtremeUser();
  const posterIds = (await queryDocuments('posters', ['active', '==', true])).map(({ id }) => id);
  await storeHungBuilds(user, posterIds.slice(0, 12));
  for (const posterId of posterIds.slice(12)) await storeBuild(user, posterId);
  const { buildId } = await readDocument(`wallSlots/${user.userId}_4`);
  await writeDocument(`builds/${buildId}`, { title: LONGEST_POSTER_TITLE, tileCost: 100 });
  await openWall(page, user.googleAccount, 'My Wall');
  await page.getByText('Your wall is full').waitFor();
  await captureScreen(page, 'wall-board-full');
  await getButton(page, `Spot 5: ${LONGEST_POSTER_TITLE}`).click();
  await captureScreen(page, 'wall-poster-extreme');
  await getButton(page, 'Take down').click();
  await captureToast(page, 'wall-board-undo', 'Took down');
});
