import { getButton, openTab, signIn } from './appPage.mjs';

const getMessageList = (page) => page.getByRole('list', { name: 'Messages' });
export const getMessage = (page, text) => getMessageList(page).getByText(text, { exact: true });
export const getComposer = (page) => page.getByRole('textbox', { name: /^Message / });

/** Signs `testUser` in and opens the conversation with `partner`. Both are headless clients. */
export async function signInToConversation(page, testUser, partner) {
  await signIn(page, testUser.googleAccount);
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: partner.googleAccount.name }).click();
  await getButton(page, 'Conversation options').waitFor();
}

export async function submitMessage(page, text) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

/** A negative `distance` scrolls toward older messages. */
export async function scrollMessages(page, distance) {
  await getMessageList(page).hover();
  await page.mouse.wheel(0, distance);
}

export async function selectMenuAction(page, label) {
  await getButton(page, 'Conversation options').click();
  await getButton(page, label).click();
}
