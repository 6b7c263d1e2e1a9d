import { screen } from '@testing-library/react-native';
import { createListWithTasks } from '../support/listScenario';
import { findHeading, waitForTaskRows } from '../support/screenQueries';
import { waitForServerTasks } from '../support/serverQueries';
import { TODAY, TOMORROW, YESTERDAY } from '../support/testDates';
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

let user;

beforeEach(async () => {
  user = await createTestUser();
});

async function openTile(name) {
  const device = await startSignedInApp(user);
  await pressButton(name);
  return device;
}

describe('Today', () => {
  it('lists the due tasks of all lists under their total estimate', async () => {
    await createListWithTasks(user, 'Biology', [
      { title: 'Read ch. 3', dueDate: TODAY, estimateMin: 45 },
      { title: 'Mock exam', dueDate: TOMORROW, estimateMin: 90 },
    ]);
    await createListWithTasks(user, 'Home', [
      { title: 'Laundry', dueDate: YESTERDAY, estimateMin: 50 },
    ]);

    await openTile('Today, 2 tasks');

    await waitForTaskRows(['Laundry, Yesterday, 50 min, Home', 'Read ch. 3, 45 min, Biology']);
    expect(screen.getByText('2 tasks · about 1 h 35 min')).toBeOnTheScreen();
  });

  it('changes from nothing planned to all done when the only task is completed', async () => {
    await user.createList('Home');
    await openTile('Today, 0 tasks');
    await findHeading('Nothing planned for today');

    await addTask('Laundry');
    await toggleTask('Laundry');

    expect(await findHeading('All done for today')).toBeOnTheScreen();
  });
});

describe('Move to today', () => {
  beforeEach(() =>
    createListWithTasks(user, 'Home', [
      { title: 'Tax return', dueDate: '2020-01-31' },
      { title: 'Laundry', dueDate: YESTERDAY },
    ]),
  );

  it('syncs the new due dates after a move made offline', async () => {
    const device = await openTile('Today, 2 tasks');
    device.setOnline(false);

    await pressButton('Move to today');
    await waitForTaskRows(['Tax return, Home, Pending', 'Laundry, Home, Pending']);
    device.setOnline(true);

    await waitForServerTasks(user, [{ dueDate: TODAY }, { dueDate: TODAY }]);
  });

  it('restores each due date on Undo', async () => {
    await openTile('Today, 2 tasks');
    await pressButton('Move to today');

    await pressButton('Undo');

    await waitForTaskRows(['Tax return, 31 Jan 2020, Home', 'Laundry, Yesterday, Home']);
  });

  it('keeps a repeating task on its series', async () => {
    await createListWithTasks(user, 'Bills', [
      { title: 'Rent', dueDate: '2020-01-31', repeatRule: 'monthly' },
    ]);
    await openTile('Today, 3 tasks');

    await pressButton('Move to today');

    await waitForServerTasks(user, [{}, {}, { dueDate: TODAY, repeatAnchorDate: '2020-01-31' }]);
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

    await waitForTaskRows(['Dishes, Home']);
  });

  it('goes to the list chosen with the chip', async () => {
    await user.createList('Biology');
    await user.createList('Home');
    await openTile('Today, 0 tasks');

    await enterText('Add a task for today', 'Dishes');
    await pressButton('List, Biology');
    await pressControl('radio', 'Home');
    await pressButton('Add task');

    await waitForTaskRows(['Dishes, Home']);
  });

  it('goes to a new Inbox when the account has no list', async () => {
    await startSignedInApp(user);
    await pressButton('Plan today');

    await addTask('Dishes');

    await waitForTaskRows(['Dishes, Inbox']);
  });

  it('goes to a new Inbox when the only list is shared', async () => {
    await matchUsers(user, await createTestUser());
    await openTile('Today, 0 tasks');

    await addTask('Dishes');

    await waitForTaskRows(['Dishes, Inbox']);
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
    await createListWithTasks(user, 'Home', [
      { title: 'Renew passport', dueDate: '2040-03-05' },
      { title: 'Laundry', dueDate: TODAY },
    ]);
    await openTile('Upcoming, 1 task');

    await addTask('Dishes');

    await waitForTaskRows(['Dishes, Home', 'Renew passport, Home']);
    expect(screen.getByRole('heading', { name: /^Tomorrow · / })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Monday, 5 March 2040' })).toBeOnTheScreen();
  });
});
