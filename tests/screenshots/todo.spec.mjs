import { test } from '@playwright/test';
import { SEEDED_ACCOUNTS } from '../../dev/testAccounts.mjs';
import { addTask, getButton, getTextbox, openList, signIn } from '../browser/appPage.mjs';
import { writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import { captureScreen } from './captureScreen.mjs';

test('first start', async ({ page }) => {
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
  await getButton(page, 'Plan today').click();
  await getTextbox(page, 'Add a task for today').fill('Buy oat milk');
  await captureScreen(page, 'todo-today-without-list');
  await getButton(page, 'Back').click();
  await getButton(page, 'New list').click();
  await getTextbox(page, 'List name').fill('Home');
  await captureScreen(page, 'todo-new-list');
  await getButton(page, 'Create list').click();
  await captureScreen(page, 'todo-list-empty');
  await page.getByLabel('Important', { exact: true }).click();
  await captureScreen(page, 'todo-list-empty-important');
  await page.getByLabel('Done', { exact: true }).click();
  await captureScreen(page, 'todo-list-empty-done');
});

test('lists with history', async ({ page, context }) => {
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

test('lists with extreme content', async ({ page }) => {
  const user = await createTestUser({ timezone: 'Pacific/Chatham' });
  await writeDocument(`users/${user.userId}`, { blocksBalance: 98_765 });
  const listName = 'Everything for the move to the new flat on the fourth floor';
  const { id: listId } = await user.createList(listName);
  await user.createList('引っ越しの準備と役所での手続き');
  await user.createTask({
    listId,
    title:
      'Ask the landlord about the deposit, the keys, the meter readings and whether the old kitchen can stay in the flat 📦',
    notes: 'Bring the signed contract. '.repeat(12),
    dueDate: '2031-12-24',
    estimateMin: 600,
    repeatRule: 'weekdays',
    important: true,
    steps: { call: { title: 'Find the phone number in the folder with all the old letters' } },
  });
  await user.createTask({ listId, title: 'اتصل بشركة الكهرباء لتغيير العنوان قبل نهاية الشهر' });
  await user.createTask({
    listId,
    title: '<b>Donaudampfschifffahrtsgesellschaftskapitänsmütze</b>',
  });
  await signIn(page, user.googleAccount);
  await page.getByRole('button', { name: '3 open' }).waitFor();
  await captureScreen(page, 'todo-index-extreme');
  await openList(page, listName);
  await getTextbox(page, 'Add a task').fill('Too long '.repeat(20));
  await captureScreen(page, 'todo-list-extreme');
  await page.getByRole('button', { name: 'Edit Ask the landlord' }).click();
  await captureScreen(page, 'todo-task-extreme');
  await page.getByRole('button', { name: 'Repeat' }).click();
  await captureScreen(page, 'todo-task-repeat');
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'List options').click();
  await captureScreen(page, 'todo-list-menu');
  await getButton(page, 'Delete list').click();
  await captureScreen(page, 'todo-list-delete');
});

test('task actions', async ({ page }) => {
  const user = await createTestUser();
  await writeDocument(`users/${user.userId}`, { dailyGoal: 1 });
  const { id: listId } = await user.createList('Home');
  await user.createList('Errands');
  await user.createTask({ listId, title: 'Return the parcel' });
  await signIn(page, user.googleAccount);
  await openList(page, 'Home');
  await page.getByRole('button', { name: 'Edit Return the parcel' }).click();
  await getButton(page, 'List, Home').click();
  await captureScreen(page, 'todo-task-move');
  await page.getByRole('radio', { name: 'Home' }).click();
  await getTextbox(page, 'Title').fill('');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'todo-task-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await page.getByRole('checkbox', { name: 'Return the parcel' }).click();
  await page.getByText('Done · 1').waitFor();
  await captureScreen(page, 'todo-list-all-done');
  await getButton(page, 'Back').click();
  await page.getByText('Goal reached', { exact: true }).waitFor();
  await captureScreen(page, 'todo-index-goal-reached');
});
