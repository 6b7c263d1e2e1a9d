const OUTPUT_DIRECTORY = '.output/screenshots';
const SIZES = (process.env.SCREENSHOT_SIZES ?? '320x568,390x844').split(',');

// Animations are driven by JavaScript, so Playwright cannot detect their end.
const ANIMATION_SETTLE_MS = 450;

const HIDE_REFRESH_BADGE_CSS = '.__expo_fast_refresh { display: none !important; }';

/** Saves the current viewport as `<fileName>.png`, without Expo's refresh badge. */
export function saveScreenshot(page, fileName) {
  return page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${fileName}.png`,
    style: HIDE_REFRESH_BADGE_CSS,
  });
}

async function resizeViewport(page, viewport) {
  const { width, height } = page.viewportSize();
  if (width === viewport.width && height === viewport.height) return;
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
}

/**
 * Saves the current screen as `<name>.<width>x<height>.<light|dark>.png` for each of SIZES.
 * `scrollTarget` is an optional locator that is scrolled to the center at each size.
 */
export async function captureScreen(page, name, scrollTarget) {
  const initialViewport = page.viewportSize();
  for (const size of SIZES) {
    const [width, height] = size.split('x').map(Number);
    await resizeViewport(page, { width, height });
    await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
      );
      await saveScreenshot(page, `${name}.${size}.${colorScheme}`);
    }
  }
  await resizeViewport(page, initialViewport);
}

/** Like captureScreen, while pressing the toast that displays `message`, which then stays open. */
export async function captureToast(page, name, message) {
  await page.getByText(message).hover();
  await page.mouse.down();
  await captureScreen(page, name);
  await page.mouse.up();
}
