import { addCalendarDays } from '@focus-buddy-do/functions/domain/calendarDates';
import { screen } from '@testing-library/react-native';
import { readDocument, writeDocument } from '../support/adminDatabase.mjs';
import { findBalance } from '../support/screenQueries';
import { TODAY } from '../support/testDates';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { addTask, openList, pressButton, toggleTask } from '../support/userActions';

let user;

beforeEach(async () => {
  user = await createTestUser();
  await user.createList('Biology');
});

async function completeImportantTask() {
  await startSignedInApp(user);
  await openList('Biology');
  await addTask('Read ch. 3');
  await pressButton('Star Read ch. 3');
  await toggleTask('Read ch. 3');
}

it('credits 2 Blocks for an important task', async () => {
  await completeImportantTask();

  expect(await findBalance(2)).toBeOnTheScreen();
});

it('starts a streak of 1 with the first completion', async () => {
  await completeImportantTask();
  await pressButton('Back');

  expect(await screen.findByLabelText('Streak: 1 day')).toBeOnTheScreen();
});

it('counts a completion toward the daily goal', async () => {
  await completeImportantTask();
  await pressButton('Back');

  expect(await screen.findByLabelText('Daily goal: 1 of 3 done')).toBeOnTheScreen();
});

it('debits the reward when the task is reopened on the same day', async () => {
  await completeImportantTask();
  await findBalance(2);

  await toggleTask('Read ch. 3');

  expect(await findBalance(0)).toBeOnTheScreen();
});

it('credits a reopened task once when it is completed again', async () => {
  await completeImportantTask();
  await findBalance(2);
  await toggleTask('Read ch. 3');
  await findBalance(0);

  await toggleTask('Read ch. 3');

  expect(await findBalance(2)).toBeOnTheScreen();
});

it('explains that a completion past the daily cap earns nothing', async () => {
  const stats = { id: TODAY, date: TODAY, doneCount: 50, rewardedCount: 50, focusSec: 0 };
  await writeDocument(`users/${user.userId}/dailyStats/${TODAY}`, stats);

  await completeImportantTask();

  expect(await screen.findByText(/Only the first 50 tasks of a day earn Blocks/)).toBeOnTheScreen();
});

describe('with a streak of 4 that ended two days ago', () => {
  beforeEach(() => {
    const streak = { currentStreak: 4, bestStreak: 4, lastStreakDate: addCalendarDays(TODAY, -2) };
    return writeDocument(`users/${user.userId}`, streak);
  });

  it('displays a streak of 0', async () => {
    await startSignedInApp(user);

    expect(screen.getByLabelText('Streak: 0 days')).toBeOnTheScreen();
  });

  it('resets only the current streak on a completion', async () => {
    await completeImportantTask();
    await findBalance(2);

    expect(await readDocument(`users/${user.userId}`)).toMatchObject({
      currentStreak: 1,
      bestStreak: 4,
    });
  });
});
