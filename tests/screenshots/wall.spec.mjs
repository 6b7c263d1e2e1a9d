import { test } from '@playwright/test';
import { getButton, openTab } from '../browser/appPage.mjs';
import { dragOver, openWall } from '../browser/wallPage.mjs';
import { queryDocuments, writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import { setBalance, storeBuild, storeHungBuilds } from '../support/testWall.mjs';
import { captureScreen } from './captureScreen.mjs';

const LONGEST_TITLE = 'Midsummer Night Over the Western Isles 夜';

let user;

test.beforeEach(async () => {
  user = await createTestUser();
});

const placeTile = (page, tileNumber) =>
  page.getByRole('button', { name: `Place tile ${tileNumber} for` }).click();

/** Passes the request that starts the posters listener to `handleRoute`. */
function interceptPosterQuery(page, handleRoute) {
  return page.route(/\/Listen\/channel/, (route) =>
    route.request().postData()?.includes('posters') ? handleRoute(route) : route.fallback(),
  );
}

function rewritePosterQuery(page, text, replacement) {
  return interceptPosterQuery(page, (route) => {
    const body = route.request().postData();
    const postData = body.replace(encodeURIComponent(text), encodeURIComponent(replacement));
    return route.continue({ postData });
  });
}

test('first poster', async ({ page }) => {
  await setBalance(user, 5);
  await openWall(page, user.googleAccount, 'Build');
  await page.getByText('No poster selected').waitFor();
  await captureScreen(page, 'wall-build-empty');
  await openTab(page, 'My Wall');
  await captureScreen(page, 'wall-board-empty');
  await openTab(page, 'Market');
  await captureScreen(page, 'wall-market');
  await getButton(page, 'Select: Koi Pond').click();
  for (const tileNumber of [1, 2, 3, 4]) await placeTile(page, tileNumber);
  await getButton(page, 'Hang on My Wall').waitFor();
  await captureScreen(page, 'wall-build-finished');
  await getButton(page, 'Hang on My Wall').click();
  await openTab(page, 'Market');
  await getButton(page, 'Select: Night Orbit').click();
  await placeTile(page, 1);
  await captureScreen(page, 'wall-build-low-balance');
});

test('wall in use', async ({ page, context }) => {
  await setBalance(user, 46);
  await storeHungBuilds(user, [
    'window-cat',
    'koi-pond',
    'desert-noon',
    'form-study',
    'night-orbit',
  ]);
  await storeBuild(user, 'the-lighthouse');
  await storeBuild(user, 'alpine-dawn', 2);
  await openWall(page, user.googleAccount, 'Build');
  for (const tileNumber of [4, 5, 6, 8, 10]) await placeTile(page, tileNumber);
  await page.getByLabel('Balance: 36 Blocks').last().waitFor();
  await captureScreen(page, 'wall-build');
  await openTab(page, 'Market');
  await captureScreen(page, 'wall-market-building');
  await openTab(page, 'My Wall');
  await captureScreen(page, 'wall-board');
  await getButton(page, 'Spot 1: Window Cat').click();
  await captureScreen(page, 'wall-poster');
  await getButton(page, 'Move').click();
  await captureScreen(page, 'wall-board-choosing');
  await getButton(page, 'Cancel').click();

  await page.setViewportSize({ width: 390, height: 844 });
  await dragOver(page, getButton(page, 'Hang The Lighthouse'), getButton(page, 'Spot 9: empty'));
  await page.mouse.move(262, 470);
  await captureScreen(page, 'wall-board-dragging');
  await page.mouse.up();

  await context.setOffline(true);
  await page.getByText('Reconnect to rearrange your wall.').waitFor();
  await captureScreen(page, 'wall-board-offline');
  await openTab(page, 'Build');
  await captureScreen(page, 'wall-build-offline');
  await openTab(page, 'Market');
  await captureScreen(page, 'wall-market-offline');
});

test('extreme content', async ({ page }) => {
  const posterIds = (await queryDocuments('posters', ['active', '==', true])).map(({ id }) => id);
  await setBalance(user, 99_999);
  await storeHungBuilds(user, posterIds.slice(0, 12));
  for (const posterId of posterIds.slice(12)) await storeBuild(user, posterId);
  const { id } = await storeBuild(user, 'northern-lights', 15);
  await writeDocument(`builds/${id}`, { title: LONGEST_TITLE, cols: 6, rows: 6, tileCost: 100 });
  await openWall(page, user.googleAccount, 'Build');
  await page.getByText(LONGEST_TITLE).waitFor();
  await captureScreen(page, 'wall-build-extreme');
  await writeDocument(`builds/${id}`, { state: 'finished', revision: 2 });
  await getButton(page, 'Hang on My Wall').waitFor();
  await captureScreen(page, 'wall-build-finished-extreme');
  await openTab(page, 'My Wall');
  await captureScreen(page, 'wall-board-full');
  await page.getByRole('button', { name: 'Spot 5:' }).click();
  await getButton(page, 'Take down').click();
  await captureScreen(page, 'wall-board-undo');
});

test('Market while loading', async ({ page }) => {
  await interceptPosterQuery(page, () => {});
  await openWall(page, user.googleAccount, 'Market');
  await captureScreen(page, 'wall-market-loading');
});

test('Market after a listener error', async ({ page }) => {
  // The security rules deny a collection that they do not name.
  await rewritePosterQuery(page, 'posters', 'unknownCollection');
  await openWall(page, user.googleAccount, 'Market');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'wall-market-error');
});

test('Market without posters', async ({ page }) => {
  await rewritePosterQuery(page, '"posters"}]', '"posters"}],"offset":1000');
  await openWall(page, user.googleAccount, 'Market');
  await page.getByText('No posters yet').waitFor();
  await captureScreen(page, 'wall-market-empty');
});
