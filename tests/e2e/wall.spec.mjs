import { expect, test } from '@playwright/test';
import { getButton } from '../browser/appPage.mjs';
import { dragOver, openWall } from '../browser/wallPage.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import { readHungTitles, storeBuild, storeHungBuilds } from '../support/testWall.mjs';

let user;

test.beforeEach(async ({ page }) => {
  user = await createTestUser();
  await storeHungBuilds(user, ['koi-pond', 'desert-noon']);
  await storeBuild(user, 'lemon-vase');
  await openWall(page, user.googleAccount, 'My Wall');
});

async function dragPoster(page, sourceName, target) {
  await dragOver(page, getButton(page, sourceName), target);
  await page.mouse.up();
}

test('hangs a poster dragged from the tray to a slot', async ({ page }) => {
  await dragPoster(page, 'Hang Lemon Vase', getButton(page, 'Spot 6: empty'));

  await expect(getButton(page, 'Spot 6: Lemon Vase')).toBeVisible();
  await expect
    .poll(() => readHungTitles(user))
    .toEqual({ 0: 'Koi Pond', 1: 'Desert Noon', 5: 'Lemon Vase' });
});

test('swaps a poster dragged to an occupied slot', async ({ page }) => {
  await dragPoster(page, 'Spot 1: Koi Pond', getButton(page, 'Spot 2: Desert Noon'));

  await expect(getButton(page, 'Spot 1: Desert Noon')).toBeVisible();
  await expect.poll(() => readHungTitles(user)).toEqual({ 0: 'Desert Noon', 1: 'Koi Pond' });
  await expect(getButton(page, 'Take down')).toBeHidden();
});

test('takes down a poster dragged to the tray', async ({ page }) => {
  await dragPoster(page, 'Spot 1: Koi Pond', page.getByText('Ready to hang'));

  await expect(getButton(page, 'Hang Koi Pond')).toBeVisible();
  await expect.poll(() => readHungTitles(user)).toEqual({ 1: 'Desert Noon' });
});

test('takes down a poster on a long press', async ({ page }) => {
  await getButton(page, 'Spot 2: Desert Noon').hover();
  await page.mouse.down();
  await expect(getButton(page, 'Spot 2: empty')).toBeVisible();
  await page.mouse.up();

  await expect(getButton(page, 'Hang Desert Noon')).toBeVisible();
  await expect.poll(() => readHungTitles(user)).toEqual({ 0: 'Koi Pond' });
});
