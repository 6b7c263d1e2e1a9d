import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { test } from '@playwright/test';
import { addTask, getButton, getTextbox, signIn } from '../browser/appPage.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import { captureScreen } from './captureScreen.mjs';

const getDate = (dayOffset) => addCalendarDays(formatCalendarDate(new Date()), dayOffset);

const TASKS_BY_LIST_NAME = {
  'Biology exam': [
    { title: 'Email the tutor', dueDate: getDate(-1), notes: 'Ask if plant cells are in the exam' },
    { title: 'Read ch. 3', dueDate: getDate(0), estimateMin: 45, important: true },
    { title: 'Review flashcards', dueDate: getDate(1), repeatRule: 'daily' },
    {
      title: 'Hand in lab report',
      dueDate: getDate(3),
      steps: { first: { title: 'Plot the plant growth results' } },
    },
  ],
  Home: [
    { title: 'Fix the bike light', dueDate: getDate(0), estimateMin: 40 },
    { title: 'Water the plants', dueDate: getDate(0), estimateMin: 10, repeatRule: 'weekly' },
    { title: 'Return the parcel', dueDate: getDate(1) },
    { title: 'Renew passport', dueDate: getDate(400) },
    { title: 'Buy plant food', done: true },
  ],
};

const TODOIST_CSV = [
  'TYPE,CONTENT,DESCRIPTION,PRIORITY,INDENT,DATE,DURATION,DURATION_UNIT',
  'task,Mock exam,,1,1,tomorrow,90,minute',
  'task,Revise algebra,,4,2,,,',
  'task,Book the study room,,4,1,after the holidays,,',
  `task,Reading list,${'n'.repeat(1000)} Campbell chapters 12 to 14,4,1,,,`,
  'task,Water plants,,4,1,every monday,,',
].join('\n');

const openTile = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) }).click();

async function chooseFile(page, name, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('planning with tasks', async ({ page }) => {
  const user = await createTestUser();
  for (const [name, tasks] of Object.entries(TASKS_BY_LIST_NAME)) {
    const { id: listId } = await user.createList(name);
    for (const fields of tasks) await user.createTask({ listId, ...fields });
  }
  await signIn(page, user.googleAccount);
  await getButton(page, 'Today, 4 tasks').waitFor();
  await captureScreen(page, 'planning-index');
  await openTile(page, 'Upcoming');
  await captureScreen(page, 'planning-upcoming');
  await getButton(page, 'Back').click();
  await openTile(page, 'Today');
  await captureScreen(page, 'planning-today');
  await getTextbox(page, 'Add a task for today').fill('Practice paper 90m !');
  await captureScreen(page, 'planning-today-add');
  await getButton(page, 'Search').click();
  await captureScreen(page, 'planning-search-start');
  await getTextbox(page, 'Search tasks').fill('plant');
  await captureScreen(page, 'planning-search');
  await getTextbox(page, 'Search tasks').fill('planet');
  await captureScreen(page, 'planning-search-empty');
});

test('planning without tasks', async ({ page }) => {
  const user = await createTestUser();
  await user.createList('Home');
  await signIn(page, user.googleAccount);
  await openTile(page, 'Upcoming,');
  await captureScreen(page, 'planning-upcoming-empty');
  await getButton(page, 'Back').click();
  await openTile(page, 'Today');
  await captureScreen(page, 'planning-today-empty');
  await addTask(page, 'Water the plants');
  await page.getByRole('checkbox').click();
  await page.getByText('All done for today').waitFor();
  await captureScreen(page, 'planning-today-done');
});

test('import', async ({ page }) => {
  await signIn(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Import tasks').click();
  await captureScreen(page, 'transfer-start');
  await getButton(page, 'Paste lines').click();
  await captureScreen(page, 'transfer-paste');
  await page.keyboard.press('Escape');
  await chooseFile(page, 'Large.txt', 'Milk\n'.repeat(10_001));
  await captureScreen(page, 'transfer-refused');
  await chooseFile(page, 'School.csv', TODOIST_CSV);
  await captureScreen(page, 'transfer-preview');
  await getButton(page, 'Import').click();
  await page.getByText('Import complete').waitFor();
  await captureScreen(page, 'transfer-complete');
});

test('extreme content offline', async ({ page, context }) => {
  const tasks = Array.from({ length: 1200 }, (_, index) => ({
    title: ['مراجعة الفصل الثالث قبل الامتحان ', '期末試験の前に第三章を復習する'][
      index % 2
    ].repeat(3),
    dueDate: getDate(-400),
    estimateMin: 600,
  }));
  const emptyLists = Array(999).fill({ name: 'Archive', tasks: [] });
  const lists = [{ name: 'Extraordinarily long list name '.repeat(3), tasks }, ...emptyLists];
  await signIn(page, (await createTestUser()).googleAccount);
  await getButton(page, 'Import tasks').click();
  await page.getByText('You have no lists to export yet').waitFor();
  await context.setOffline(true);
  await chooseFile(page, 'Shop.txt', 'Milk');
  await getButton(page, 'Import').click();
  await chooseFile(page, 'a.json', JSON.stringify({ format: 'focus-buddy-do', version: 1, lists }));
  await getButton(page, 'Import').waitFor();
  await captureScreen(page, 'transfer-preview-extreme');
  await getButton(page, 'Import').click();
  await page.getByText('0 of 1,200 tasks').waitFor();
  await captureScreen(page, 'transfer-offline');
  await getButton(page, 'Export all lists').click();
  await getButton(page, 'Part 1 of 2').click();
  await captureScreen(page, 'transfer-export-parts');
  await getButton(page, 'Done').click();
  await getButton(page, 'Go to my lists').click();
  await captureScreen(page, 'planning-index-extreme');
  await openTile(page, 'Today');
  await captureScreen(page, 'planning-today-extreme');
});
