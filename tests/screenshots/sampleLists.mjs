import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { openList, signIn } from '../browser/appPage.mjs';
import { createTestUser } from '../support/testUsers.mjs';
import {
  CJK_TASK_TITLE,
  LONG_LIST_NAME,
  LONG_TASK_TITLE,
  RIGHT_TO_LEFT_TASK_TITLE,
} from './extremeContent.mjs';

export const getDate = (dayOffset) => addCalendarDays(formatCalendarDate(new Date()), dayOffset);

export const ORDINARY_LISTS = {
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

export const EXTREME_LISTS = {
  [LONG_LIST_NAME]: [
    {
      title: LONG_TASK_TITLE,
      notes: 'Bring the signed contract. '.repeat(12),
      dueDate: getDate(1000),
      estimateMin: 600,
      repeatRule: 'weekdays',
      important: true,
      steps: { call: { title: 'Find the phone number in the folder with all the old letters' } },
    },
    { title: RIGHT_TO_LEFT_TASK_TITLE, dueDate: getDate(-400), estimateMin: 600 },
    { title: '<b>Donaudampfschifffahrtsgesellschaftskapitänsmütze</b>', dueDate: getDate(1) },
  ],
  引っ越しの準備と役所での手続き: [{ title: CJK_TASK_TITLE, dueDate: getDate(0) }],
  'قائمة الانتقال إلى الشقة الجديدة': [],
};

/** Creates the lists for `user` and signs in. Resolves to the tasks, in order. */
export async function signInWithLists(page, user, tasksByListName) {
  const tasks = [];
  for (const [name, taskFields] of Object.entries(tasksByListName)) {
    const { id: listId } = await user.createList(name);
    for (const fields of taskFields) tasks.push(await user.createTask({ listId, ...fields }));
  }
  await signIn(page, user.googleAccount);
  return tasks;
}

/** Opens a new user's list "Home", whose only task is "Return the parcel". */
export async function openSingleTaskList(page) {
  const user = await createTestUser();
  const [task] = await signInWithLists(page, user, { Home: [{ title: 'Return the parcel' }] });
  await openList(page, 'Home');
  return { user, task };
}
