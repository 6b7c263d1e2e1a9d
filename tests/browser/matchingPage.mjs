import { expect } from '@playwright/test';
import { getButton, openTab, signIn } from './appPage.mjs';

export function waitForHeading(page, name) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function openChatTab(page, googleAccount) {
  await signIn(page, googleAccount);
  await openTab(page, 'Chat');
}

export async function selectCodingTopic(page) {
  await getButton(page, 'Find a buddy').click();
  await page.getByRole('radio', { name: 'Coding' }).click();
}
