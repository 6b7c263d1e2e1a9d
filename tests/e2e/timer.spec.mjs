import { expect, test } from '@playwright/test';
import { getButton } from '../browser/appPage.mjs';
import { signInToConversation } from '../browser/conversationPage.mjs';
import { createTestConversation } from '../support/testConversation.mjs';

test('the partner sees a live timer until the app is closed', async ({ browser, page }) => {
  const { user: maya, partner: jonas } = await createTestConversation();
  await maya.createTask({ listId: (await maya.createList('Biology')).id, title: 'Read ch. 3' });
  const mayaContext = await browser.newContext();
  const mayaPage = await mayaContext.newPage();
  await signInToConversation(page, jonas, maya);
  await signInToConversation(mayaPage, maya, jonas);
  const mayaTimer = page.getByRole('timer').filter({ hasText: 'Maya' });

  await getButton(mayaPage, 'Start').click();
  await getButton(mayaPage, 'Start Read ch. 3').click();

  await expect(mayaTimer).toHaveText(/^Mayafocusing00:\d\dRead ch\. 3$/);
  const readSeconds = async () => Number((await mayaTimer.textContent()).match(/:(\d\d)/)[1]);
  await expect.poll(readSeconds).toBeGreaterThan(await readSeconds());

  await mayaContext.close();

  await expect(mayaTimer).toHaveText(/^Mayaidle\d\d:\d\dRead ch\. 3$/, { timeout: 35_000 });
});
