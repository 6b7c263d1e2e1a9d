import { test } from '@playwright/test';
import { getButton } from '../../browser/appPage.mjs';
import { openChatTab, selectCodingTopic } from '../../browser/matchingPage.mjs';
import { writeDocument } from '../../support/adminDatabase.mjs';
import { cancelSearches, createSearchUser } from '../../support/searchUsers.mjs';
import { captureScreen } from '../captureScreen.mjs';
import { LONGEST_NAME } from '../extremeContent.mjs';
import { suspendCall } from '../interceptRequests.mjs';
import { captureStep } from './captureStep.mjs';

const REMAINING_RESPONSE_MS = 50_000;

test.afterEach(cancelSearches);

async function openOffer(page, partnerFields) {
  const user = await createSearchUser('web');
  const partner = await createSearchUser('web', partnerFields);
  await openChatTab(page, user.googleAccount);
  await selectCodingTopic(page);
  await Promise.all([page.waitForResponse('**/startSearch'), getButton(page, 'Search').click()]);
  const { matchId } = await partner.callFunction('startSearch', { topic: 'coding' });

  // Several captures can outlast the response deadline, so each one resets it.
  async function captureOffer(heading, name) {
    await writeDocument(`matches/${matchId}`, { respondBy: Date.now() + REMAINING_RESPONSE_MS });
    await captureStep(page, heading, name);
  }

  return { user, partner, matchId, captureOffer };
}

test('accepted offer', async ({ page }) => {
  const { user, partner, captureOffer } = await openOffer(page, {
    displayName: 'Jonas Richter',
    topics: ['coding', 'writing'],
  });
  await captureOffer('You found a buddy', 'matching-found');
  const { abortCall } = await suspendCall(page, 'respondToMatch');
  await getButton(page, 'Accept').click();
  await captureOffer('You found a buddy', 'matching-found-busy');
  await abortCall();
  await page.getByText("Couldn't connect").waitFor();
  await captureOffer('You found a buddy', 'matching-found-error');
  await getButton(page, 'Accept').click();
  await captureOffer('Waiting for Jonas', 'matching-waiting');
  await partner.callFunction('cancelSearch');
  await writeDocument(`matchQueue/${user.userId}`, { enqueuedAt: Date.now() - 60_000 });
  await page.getByText('Looking in every timezone').waitFor();
  await captureScreen(page, 'matching-requeued');
});

test('unanswered offer with extreme content', async ({ page, context }) => {
  const { matchId, captureOffer } = await openOffer(page, {
    displayName: LONGEST_NAME,
    topics: ['study', 'writing', 'fitness'],
  });
  await captureOffer('You found a buddy', 'matching-found-extreme');
  await context.setOffline(true);
  await captureScreen(page, 'matching-found-offline');
  await context.setOffline(false);
  await writeDocument(`matches/${matchId}`, { respondBy: Date.now() });
  await captureStep(page, 'You missed a buddy', 'matching-missed');
});
