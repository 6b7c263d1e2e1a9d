import {
  addCalendarDays,
  formatCalendarDate,
} from '@focus-buddy-do/functions/domain/calendarDates';
import { screen } from '@testing-library/react-native';
import { expectServerTasks, expectTaskRows } from '../support/taskQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import {
  addTask,
  enterText,
  openList,
  pressButton,
  pressControl,
  toggleTask,
} from '../support/userActions';

const today = formatCalendarDate(new Date());
const yesterday = addCalendarDays(today, -1);
const tomorrow = addCalendarDays(today, 1);
let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function createListWithTasks(name, tasks) {
  const { id: listId } = await user.createList(name);
  for (const fields of tasks) await user.createTask({ listId, ...fields });
}

async function openTile(name) {
  const device = await startSignedInApp(user);
  await pressButton(name);
  return device;
}

describe('Today', () => {
  it('lists the due tasks of all lists under their total estimate', async () => {
    await createListWithTasks('Biology', [
      { title: 'Read ch. 3', dueDate: today, estimateMin: 45 },
      { title: 'Mock exam', dueDate: tomorrow, estimateMin: 90 },
    ]);
    await createListWithTasks('Home', [{ title: 'Laundry', dueDate: yesterday, estimateMin: 50 }]);

    await openTile('Today, 2 tasks');

    await expectTaskRows(['Laundry, Yesterday, 50 min, Home', 'Read ch. 3, 45 min, Biology']);
    expect(screen.getByText('2 tasks · about 1 h 35 min')).toBeOnTheScreen();
  });

  it('changes from nothing planned to all done when the only task is completed', async () => {
    await user.createList('Home');
    await openTile('Today, 0 tasks');
    await screen.findByRole('heading', { name: 'Nothing planned for today' });

    await addTask('Laundry');
    await toggleTask('Laundry');

    expect(await screen.findByRole('heading', { name: 'All done for today' })).toBeOnTheScreen();
  });
});

describe('Move to today', () => {
  beforeEach(() =>
    createListWithTasks('Home', [
      { title: 'Tax return', dueDate: '2020-01-31' },
      { title: 'Laundry', dueDate: yesterday },
    ]),
  );

  it('syncs the new due dates after a move made offline', async () => {
    const device = await openTile('Today, 2 tasks');
    device.setOnline(false);

    await pressButton('Move to today');
    await expectTaskRows(['Tax return, Home, Pending', 'Laundry, Home, Pending']);
    device.setOnline(true);

    await expectServerTasks(user, [{ dueDate: today }, { dueDate: today }]);
  });

  it('restores each due date on Undo', async () => {
    await openTile('Today, 2 tasks');
    await pressButton('Move to today');

    await pressButton('Undo');

    await expectTaskRows(['Tax return, 31 Jan 2020, Home', 'Laundry, Yesterday, Home']);
  });

  it('keeps a repeating task on its series', async () => {
    await createListWithTasks('Bills', [
      { title: 'Rent', dueDate: '2020-01-31', repeatRule: 'monthly' },
    ]);
    await openTile('Today, 3 tasks');

    await pressButton('Move to today');

    await expectServerTasks(user, [{}, {}, { dueDate: today, repeatAnchorDate: '2020-01-31' }]);
  });
});

describe('a task added in Today', () => {
  it('goes to the last-used list', async () => {
    await user.createList('Biology');
    await user.createList('Home');
    await startSignedInApp(user);
    await openList('Home');
    await addTask('Laundry');
    await pressButton('Back');

    await pressButton('Today, 0 tasks');
    await addTask('Dishes');

    await expectTaskRows(['Dishes, Home']);
  });

  it('goes to the list chosen with the chip', async () => {
    await user.createList('Biology');
    await user.createList('Home');
    await openTile('Today, 0 tasks');

    await enterText('Add a task for today', 'Dishes');
    await pressButton('List, Biology');
    await pressControl('radio', 'Home');
    await pressButton('Add task');

    await expectTaskRows(['Dishes, Home']);
  });

  it('goes to a new Inbox when the account has no list', async () => {
    await startSignedInApp(user);
    await pressButton('Plan today');

    await addTask('Dishes');

    await expectTaskRows(['Dishes, Inbox']);
  });

  it('goes to a new Inbox when the only list is shared', async () => {
    await matchUsers(user, await createTestUser());
    await openTile('Today, 0 tasks');

    await addTask('Dishes');

    await expectTaskRows(['Dishes, Inbox']);
  });

  it('is announced when it is due on another day', async () => {
    await user.createList('Home');
    await openTile('Today, 0 tasks');

    await addTask('Renew passport 2040-03-05');

    expect(await screen.findByText('Added for Mon 5 Mar 2040')).toBeOnTheScreen();
  });
});

describe('Upcoming', () => {
  it('groups the tasks after today by date', async () => {
    await createListWithTasks('Home', [
      { title: 'Renew passport', dueDate: '2040-03-05' },
      { title: 'Laundry', dueDate: today },
    ]);
    await openTile('Upcoming, 1 task');

    await addTask('Dishes');

    await expectTaskRows(['Dishes, Home', 'Renew passport, Home']);
    expect(screen.getByRole('heading', { name: /^Tomorrow · / })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Monday, 5 March 2040' })).toBeOnTheScreen();
  });
});

describe('Search', () => {
  beforeEach(async () => {
    await createListWithTasks('Home', [
      { title: 'Birthday', notes: 'Ask Zoë\nMeet at the cafe' },
      { title: 'Trip', steps: { first: { title: 'Find a CAFÉ' } } },
      { title: 'Book the Café' },
      { title: 'Laundry' },
    ]);
    await openTile('Search');
  });

  it('matches titles, notes and steps regardless of case or accents', async () => {
    await enterText('Search tasks', 'cafÉ');

    await expectTaskRows([
      'Book the Café, Home',
      'Birthday, Meet at the cafe, Home',
      'Trip, Find a CAFÉ, 0/1, Home',
    ]);
  });

  it('says when a further keystroke leaves no match', async () => {
    await enterText('Search tasks', 'laun');
    await expectTaskRows(['Laundry, Home']);

    await enterText('Search tasks', 'launx');

    expect(await screen.findByRole('heading', { name: 'No matching tasks' })).toBeOnTheScreen();
  });

  it('moves a result to Done when it is completed', async () => {
    await enterText('Search tasks', 'laundry');

    await toggleTask('Laundry');

    expect(await screen.findByRole('heading', { name: 'Done · 1' })).toBeOnTheScreen();
  });
});
