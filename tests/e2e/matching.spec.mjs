import { expect, test } from '@playwright/test';
import { addTask, getButton } from '../browser/appPage.mjs';
import { openChatTab, selectCodingTopic, waitForHeading } from '../browser/matchingPage.mjs';
import { cancelSearches, createSearchUser } from '../support/searchUsers.mjs';

test.afterEach(cancelSearches);

async function openMatching(page, displayName) {
  const user = await createSearchUser('web', { displayName });
  await openChatTab(page, user.googleAccount);
  await selectCodingTopic(page);
}

test('two users who accept each other get a conversation with one shared list', async ({
  browser,
  page: mayaPage,
}) => {
  const jonasContext = await browser.newContext();
  const jonasPage = await jonasContext.newPage();
  const clickOnBothPages = (name) =>
    Promise.all([mayaPage, jonasPage].map((page) => getButton(page, name).click()));
  await openMatching(mayaPage, 'Maya Okafor');
  await openMatching(jonasPage, 'Jonas Richter');

  await clickOnBothPages('Search');
  await clickOnBothPages('Accept');
  await waitForHeading(mayaPage, 'Jonas Richter');
  await waitForHeading(jonasPage, 'Maya Okafor');
  await clickOnBothPages('Shared list');
  await addTask(mayaPage, 'Write API tests');

  await expect(jonasPage.getByRole('checkbox', { name: 'Write API tests' })).toBeVisible();
  await jonasContext.close();
});
