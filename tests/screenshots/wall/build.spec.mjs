import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { openWall } from '../../browser/wallPage.mjs';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { storeBuild } from '../../support/testWall.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { createExtremeUser } from '../extremeContent.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { createUserWithBalance, LONGEST_POSTER_TITLE } from './sampleWall.mjs';

const placeTile = (page, tileNumber) =>
  page.getByRole('button', { name: `Place tile ${tileNumber} for` }).click();

test('build in progress', async ({ page, context }) => {
  const user = await createUserWithBalance(13);
  await storeBuild(user, 'alpine-dawn', 2);
  await openWall(page, user.googleAccount, 'Build');
  for (const tileNumber of [4, 5, 6, 8, 10]) await placeTile(page, tileNumber);
  await page.getByLabel('Balance: 3 Blocks').last().waitFor();
  await captureScreen(page, 'wall-build');
  await placeTile(page, 3);
  await page.getByText('Complete tasks to earn Blocks').waitFor();
  await captureScreen(page, 'wall-build-low-balance');
  await context.setOffline(true);
  await captureScreen(page, 'wall-build-offline');
});

test('last tile', async ({ page, context }) => {
  const user = await createUserWithBalance(5);
  await storeBuild(user, 'koi-pond', 3);
  await openWall(page, user.googleAccount, 'Build');
  const { resumeCall } = await suspendCall(page, 'placeTile');
  await placeTile(page, 4);
  await captureScreen(page, 'wall-build-busy');
  await resumeCall();
  await getButton(page, 'Hang on My Wall').waitFor();
  await captureScreen(page, 'wall-build-finished');
  await context.setOffline(true);
  await captureScreen(page, 'wall-build-finished-offline');
});

test('build with extreme content', async ({ page }) => {
  const user = await createExtremeUser();
  const buildPath = `builds/${(await storeBuild(user, 'northern-lights', 15)).id}`;
  await writeDocument(buildPath, { title: LONGEST_POSTER_TITLE, cols: 6, rows: 6, tileCost: 100 });
  await openWall(page, user.googleAccount, 'Build');
  await page.getByText(LONGEST_POSTER_TITLE).waitFor();
  await captureScreen(page, 'wall-build-extreme');
  await writeDocument(buildPath, { state: 'finished', revision: 2 });
  await getButton(page, 'Hang on My Wall').waitFor();
  await captureScreen(page, 'wall-build-finished-extreme');
});
