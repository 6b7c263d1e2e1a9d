import { waitForHeading } from '../../browser/matchingPage.mjs';
import { captureScreen } from '../captureScreen.mjs';

/** Like captureScreen, once the step with `heading` is displayed. */
export async function captureStep(page, heading, name) {
  await waitForHeading(page, heading);
  await captureScreen(page, name);
}
