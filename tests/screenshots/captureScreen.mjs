const OUTPUT_DIRECTORY = '.output/screenshots';
const VIEWPORTS = { small: { width: 320, height: 568 }, regular: { width: 390, height: 844 } };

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

/** Saves the current screen as `<name>.<regular|small>.<light|dark>.png`. */
export async function captureScreen(page, name) {
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_SETTLE_MS);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))),
      );
      await saveScreenshot(page, `${name}.${sizeName}.${colorScheme}`);
    }
  }
}
