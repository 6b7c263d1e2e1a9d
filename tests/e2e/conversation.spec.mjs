import { expect, test } from '@playwright/test';
import { addTask, getButton } from '../browser/appPage.mjs';
import {
  getComposer,
  getMessage,
  scrollMessages,
  signInToConversation,
  submitMessage,
} from '../browser/conversationPage.mjs';
import { createTestConversation } from '../support/testConversation.mjs';

let conversation;

test.beforeEach(async () => {
  conversation = await createTestConversation();
});

test.describe('with two browser contexts', () => {
  let partnerPage;

  test.beforeEach(async ({ page, browser }) => {
    const { user, partner } = conversation;
    partnerPage = await browser.newPage();
    await Promise.all([
      signInToConversation(page, user, partner),
      signInToConversation(partnerPage, partner, user),
    ]);
  });

  test.afterEach(() => partnerPage.close());

  test('delivers messages in both directions', async ({ page }) => {
    await submitMessage(page, '40 minutes, no phone?');
    await expect(getMessage(partnerPage, '40 minutes, no phone?')).toBeInViewport();

    await submitMessage(partnerPage, 'Deal');
    await expect(getMessage(page, 'Deal')).toBeInViewport();
  });

  test('shows the partner a shared task that was added offline', async ({ page, context }) => {
    await getButton(page, 'Shared list').click();
    await getButton(partnerPage, 'Shared list').click();
    await context.setOffline(true);
    await addTask(page, 'Fix the login form');
    await page.getByText('Pending', { exact: true }).waitFor();

    await context.setOffline(false);

    await expect(getButton(partnerPage, 'Edit Fix the login form, Added by Maya')).toBeVisible();
  });

  test('credits the partner who completes a shared task', async ({ page }) => {
    await getButton(page, 'Shared list').click();
    await getButton(partnerPage, 'Shared list').click();
    await addTask(page, 'Fix the login form');

    await partnerPage.getByRole('checkbox', { name: 'Fix the login form' }).click();

    await expect(page.getByText('Done by Jonas')).toBeVisible({ timeout: 5000 });
    await expect(partnerPage.getByLabel('Balance: 1 Block').last()).toBeVisible();
  });
});

// Scrolling depends on real layout, which the phone presets do not have.
test.describe('with 60 messages', () => {
  test.beforeEach(async ({ page }) => {
    await conversation.insertNumberedMessages(60);
    await signInToConversation(page, conversation.user, conversation.partner);
    await expect(getMessage(page, 'Note 60')).toBeInViewport();
  });

  async function scrollUpToMessage(page, text) {
    await expect(async () => {
      await scrollMessages(page, -300);
      await expect(getMessage(page, text)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  }

  test('loads the older page on scroll', async ({ page }) => {
    await scrollUpToMessage(page, 'Note 1');

    await expect(page.getByLabel('Loading earlier messages')).toBeHidden();
  });

  test('keeps the scroll position when the older page arrives', async ({ page }) => {
    await scrollMessages(page, -10_000);

    await expect(getMessage(page, 'Note 10')).toBeAttached();
    await expect(getMessage(page, 'Note 12')).toBeInViewport();
  });

  test('has no gap after missing more than a page', async ({ page, context }) => {
    await context.setOffline(true);
    await page.getByRole('alert').filter({ hasText: "You're offline" }).waitFor();
    await conversation.insertNumberedMessages(55);

    await context.setOffline(false);

    await expect(getMessage(page, 'Note 115')).toBeInViewport();
    await scrollUpToMessage(page, 'Note 61');
  });

  test('follows a new message that is taller than the list', async ({ page }) => {
    await conversation.sendMessage(conversation.partner, 'A line\n'.repeat(60));
    await conversation.sendMessage(conversation.partner, 'Still there?');

    await expect(getMessage(page, 'Still there?')).toBeInViewport();
  });

  test('keeps the last message visible when the composer grows', async ({ page }) => {
    await getComposer(page).fill('A line\n'.repeat(6));

    await expect(getMessage(page, 'Note 60')).toBeInViewport({ ratio: 1 });
  });

  test('offers a jump to a message that arrives while scrolled up', async ({ page }) => {
    await scrollUpToMessage(page, 'Note 35');
    await conversation.sendMessage(conversation.partner, 'Still there?');
    await getButton(page, 'Jump to latest, 1 unread').waitFor();
    await expect(getMessage(page, 'Note 35')).toBeInViewport();

    await getButton(page, 'Jump to latest, 1 unread').click();

    await expect(getMessage(page, 'Still there?')).toBeInViewport();
  });

  test('scrolls to a message that the user sends', async ({ page }) => {
    await scrollUpToMessage(page, 'Note 35');

    await submitMessage(page, 'Back again');

    await expect(getMessage(page, 'Back again')).toBeInViewport();
  });
});
