import { expect, test } from '@playwright/test';
import { addTask, getButton, getTextbox, openList, signIn } from '../browser/appPage.mjs';
import { queryDocuments } from '../support/adminDatabase.mjs';
import { createTestUser } from '../support/testUsers.mjs';

test('a new account earns its first Blocks without a console error', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await page.goto('/');
  await getButton(page, 'Continue with Google').click();
  await getButton(page, 'New account').click();
  await getTextbox(page, 'Display name').fill('Maya');
  await getButton(page, 'Save').click();
  await getButton(page, 'New list').click();
  await getTextbox(page, 'List name').fill('Biology');
  await getButton(page, 'Create list').click();
  await addTask(page, 'Read ch. 3');
  await getButton(page, 'Star Read ch. 3').click();
  await page.getByRole('checkbox', { name: 'Read ch. 3' }).click();

  await expect(page.getByLabel('Balance: 2 Blocks').last()).toBeVisible();
  expect(errors).toEqual([]);
});

test.describe('in a list', () => {
  let listId;

  test.beforeEach(async ({ page }) => {
    const user = await createTestUser();
    listId = (await user.createList('Home')).id;
    await signIn(page, user.googleAccount);
    await openList(page, 'Home');
  });

  test('the add-task field keeps the focus for the next task', async ({ page }) => {
    await addTask(page, 'Buy oat milk');

    await expect(getButton(page, 'Edit Buy oat milk')).toBeVisible();
    await expect(getTextbox(page, 'Add a task')).toBeFocused();
  });

  test('a task added offline syncs on reconnection', async ({ page, context }) => {
    await context.setOffline(true);
    await addTask(page, 'Buy oat milk');
    await expect(page.getByText('Pending', { exact: true })).toBeVisible();

    await context.setOffline(false);

    await expect(page.getByText('Pending', { exact: true })).toBeHidden();
    expect(await queryDocuments('tasks', ['listId', '==', listId])).toMatchObject([
      { title: 'Buy oat milk' },
    ]);
  });

  test('Undo restores a task that a swipe deleted', async ({ page }) => {
    await addTask(page, 'Return the parcel');
    const row = getButton(page, 'Edit Return the parcel');
    const { y } = await row.boundingBox();
    await page.mouse.move(310, y + 20);
    await page.mouse.down();
    await page.mouse.move(30, y + 20, { steps: 20 });
    await page.mouse.up();
    await expect(row).toBeHidden();

    await getButton(page, 'Undo').click();

    await expect(row).toBeVisible();
  });
});
