import { expect, test } from '@playwright/test';
import { getButton, openTab, signIn } from '../browser/appPage.mjs';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';

async function openConversation(page, user, partnerName) {
  await signIn(page, user.googleAccount);
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: partnerName }).click();
}

test('the partner sees a live timer until the app is closed', async ({ browser, page }) => {
  const maya = await createTestUser();
  const jonas = await createTestUser({ displayName: 'Jonas Richter' });
  await matchUsers(maya, jonas);
  await maya.createTask({ listId: (await maya.createList('Biology')).id, title: 'Read ch. 3' });
  const mayaContext = await browser.newContext();
  const mayaPage = await mayaContext.newPage();
  await openConversation(page, jonas, 'Maya Okafor');
  await openConversation(mayaPage, maya, 'Jonas Richter');
  const mayaTimer = page.getByRole('timer').filter({ hasText: 'Maya' });

  await getButton(mayaPage, 'Start').click();
  await getButton(mayaPage, 'Start Read ch. 3').click();

  await expect(mayaTimer).toHaveText(/^Mayafocusing00:\d\dRead ch\. 3$/);
  const readSeconds = async () => Number((await mayaTimer.textContent()).match(/:(\d\d)/)[1]);
  await expect.poll(readSeconds).toBeGreaterThan(await readSeconds());

  await mayaContext.close();

  await expect(mayaTimer).toHaveText(/^Mayaidle\d\d:\d\dRead ch\. 3$/, { timeout: 35_000 });
});
