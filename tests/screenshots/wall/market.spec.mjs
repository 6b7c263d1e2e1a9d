import { test } from '@playwright/test';
import { getButton, openTab } from '../../browser/appPage.mjs';
import { openWall } from '../../browser/wallPage.mjs';
import { readDocument, writeDocument } from '../../support/adminDatabase.mjs';
import { storeBuild } from '../../support/testWall.mjs';
import { captureScreen, captureToast } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { createUserWithBalance, createUserWithWall, LONGEST_POSTER_TITLE } from './sampleWall.mjs';

const POSTER_PATH = 'posters/koi-pond';

test('first selection', async ({ page }) => {
  await openWall(page, (await createUserWithBalance(5)).googleAccount, 'Market');
  const selectButton = getButton(page, 'Select: Koi Pond');
  await selectButton.waitFor();
  await captureScreen(page, 'wall-market');
  const { abortCall } = await suspendCall(page, 'startBuild');
  await selectButton.click();
  await captureScreen(page, 'wall-market-busy');
  await abortCall();
  await captureToast(page, 'wall-market-error', "Couldn't connect");
  await selectButton.click();
  await page.getByText('Tap a grey tile').waitFor();
  await openTab(page, 'Market');
  await captureScreen(page, 'wall-market-selected');
});

test('Market during a build', async ({ page, context }) => {
  await openWall(page, (await createUserWithWall()).googleAccount, 'Market');
  await getButton(page, 'Continue').waitFor();
  await captureScreen(page, 'wall-market-building');
  await context.setOffline(true);
  await captureScreen(page, 'wall-market-offline');
});

test('Market with extreme content', async ({ page }) => {
  const user = await createExtremeUser();
  const poster = await readDocument(POSTER_PATH);
  await writeDocument(POSTER_PATH, {
    title: LONGEST_POSTER_TITLE,
    cols: 6,
    rows: 6,
    tileCost: 100,
  });
  try {
    await storeBuild(user, poster.id, 35);
    await openWall(page, user.googleAccount, 'Market');
    await getButton(page, 'Continue').waitFor();
    await captureScreen(page, 'wall-market-extreme');
  } finally {
    await writeDocument(POSTER_PATH, poster);
  }
});
