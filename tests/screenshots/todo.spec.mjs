import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../dev/testAccounts.mjs';
import { addTask, getButton, getTextbox, openList, signIn } from '../browser/appPage.mjs';
import { captureScreen } from './captureScreen.mjs';

test('first start', async ({ page }) => {
  page.on(
    'console',
    (m) => ['error', 'warning'].includes(m.type()) && console.log(m.text().slice(0, 400)),
  );
  await page.goto('/');
  await getButton(page, 'Continue with Google').waitFor();
  await captureScreen(page, 'start-sign-in');
  await page.getByRole('link', { name: 'Community rules' }).click();
  await captureScreen(page, 'start-community-rules');
  await getButton(page, 'Got it').click();
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'New account').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'start-profile-invalid');
  await getTextbox(page, 'Display name').fill('Maya Okafor');
  await getButton(page, 'Study').click();
  await getButton(page, 'Coding').click();
  await captureScreen(page, 'start-profile');
  await page.getByRole('button', { name: 'Timezone' }).click();
  await captureScreen(page, 'start-timezone');
  await page.getByRole('radio').first().click();
  await getButton(page, 'Save').click();
  await getButton(page, 'New list').waitFor();
  await captureScreen(page, 'todo-index-empty');
  await getButton(page, 'New list').click();
  await getTextbox(page, 'List name').fill('Home');
  await captureScreen(page, 'todo-new-list');
  await getButton(page, 'Create list').click();
  await captureScreen(page, 'todo-list-empty');
});

test('lists with history', async ({ page, context }) => {
  page.on(
    'console',
    (m) => ['error', 'warning'].includes(m.type()) && console.log(m.text().slice(0, 400)),
  );
  await signIn(page, SEEDED_ACCOUNTS.maya);
  await page.getByRole('button', { name: 'Biology exam, 5 open' }).waitFor();
  await captureScreen(page, 'todo-index');
  await openList(page, 'Biology exam');
  await captureScreen(page, 'todo-list');
  await getTextbox(page, 'Add a task').fill('Mock exam friday 90m !');
  await captureScreen(page, 'todo-quick-add');
  await page.getByRole('button', { name: 'Edit Hand in lab report' }).click();
  await captureScreen(page, 'todo-task-edit');
  await page.getByRole('button', { name: 'Estimate' }).click();
  await captureScreen(page, 'todo-task-estimate');
  await getButton(page, '25 min').click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'todo-task-discard');
  await getButton(page, 'Discard').click();

  // These edits stay on the device, so the seeded account is unchanged.
  await context.setOffline(true);
  await addTask(page, 'Buy index cards !');
  await page.getByRole('checkbox', { name: 'Email the tutor' }).click();
  await captureScreen(page, 'todo-list-offline');
});
