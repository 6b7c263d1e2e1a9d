import { openTab, signIn } from './appPage.mjs';

export async function openWall(page, googleAccount, sectionTitle) {
  await signIn(page, googleAccount);
  await openTab(page, 'Wall');
  await openTab(page, sectionTitle);
}

/** Presses on `source` and moves the pointer to the centre of `target`, without releasing it. */
export async function dragOver(page, source, target) {
  await source.hover();
  await page.mouse.down();
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
}
