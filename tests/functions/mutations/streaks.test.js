import { addCalendarDays } from '@focus-buddy-do/functions/domain/calendarDates';
import { setUpTestServer } from '../../support/testServer';
import { createTaskOwner } from './mutationDevice';

const server = setUpTestServer();

/** Completes one task at each of `isoTimes`, syncs them in that order, and returns the user. */
async function completeTasksAt(isoTimes, userFields) {
  const { device, listId } = await createTaskOwner(server, {
    userFields: { createdAt: 0, ...userFields },
  });
  server.clock.setTime(isoTimes.toSorted().at(-1));
  for (const isoTime of isoTimes) {
    const taskId = await device.createTask(listId);
    const mutation = device.createMutation('updateTask', taskId, { done: true });
    await device.sendBatch([{ ...mutation, updatedAt: Date.parse(isoTime) }]);
  }
  return device.readUser();
}

function createStreak(currentStreak, bestStreak, lastStreakDate) {
  return { currentStreak, bestStreak, lastStreakDate };
}

describe('the streak', () => {
  it.each([
    ['starts at 1', createStreak(0, 0, null), createStreak(1, 1, '2027-01-12')],
    ['grows on the next date', createStreak(4, 4, '2027-01-11'), createStreak(5, 5, '2027-01-12')],
    ['counts a date once', createStreak(4, 4, '2027-01-12'), createStreak(4, 4, '2027-01-12')],
    ['resets after a gap', createStreak(4, 0, '2027-01-10'), createStreak(1, 4, '2027-01-12')],
    [
      'survives westward travel',
      createStreak(4, 4, '2027-01-13'),
      createStreak(4, 4, '2027-01-13'),
    ],
  ])('%s', async (_, storedStreak, expectedStreak) => {
    const user = await completeTasksAt(['2027-01-12T12:00Z'], storedStreak);

    expect(user).toMatchObject(expectedStreak);
  });

  it('uses the date in the profile timezone', async () => {
    const user = await completeTasksAt(['2027-01-12T12:00Z'], { timezone: 'Pacific/Auckland' });

    expect(user.lastStreakDate).toBe('2027-01-13');
  });

  it('counts a 25-hour day once', async () => {
    const isoTimes = ['2027-11-07T04:10Z', '2027-11-08T04:30Z'];

    const user = await completeTasksAt(isoTimes, { timezone: 'America/New_York' });

    expect(user).toMatchObject(createStreak(1, 1, '2027-11-07'));
  });

  it('resets after a skipped 23-hour day', async () => {
    const isoTimes = ['2027-03-14T04:50Z', '2027-03-15T04:10Z'];

    const user = await completeTasksAt(isoTimes, { timezone: 'America/New_York' });

    expect(user).toMatchObject(createStreak(1, 1, '2027-03-15'));
  });

  it('counts offline completions on their own dates', async () => {
    const user = await completeTasksAt(['2027-01-13', '2027-01-14', '2027-01-15']);

    expect(user).toMatchObject(createStreak(3, 3, '2027-01-15'));
  });

  it('is recounted when a late completion fills a gap', async () => {
    const user = await completeTasksAt(['2027-01-13', '2027-01-14', '2027-01-16', '2027-01-15']);

    expect(user).toMatchObject(createStreak(4, 4, '2027-01-16'));
  });

  it('raises only bestStreak when a late completion joins earlier dates', async () => {
    const user = await completeTasksAt(['2027-01-13', '2027-01-15', '2027-01-20', '2027-01-14']);

    expect(user).toMatchObject(createStreak(1, 3, '2027-01-20'));
  });

  it('is recounted across more than one page of dates', async () => {
    const userFields = createStreak(1, 40, '2027-01-13');
    const { device, taskId } = await createTaskOwner(server, { userFields });
    const writeBatch = server.db.batch();
    for (let ageDays = 1; ageDays <= 40; ageDays += 1) {
      const path = `users/${device.userId}/dailyStats/${addCalendarDays('2027-01-12', -ageDays)}`;
      writeBatch.set(server.db.doc(path), { countsForStreak: true });
    }
    await writeBatch.commit();

    await device.completeTask(taskId);

    expect(await device.readUser()).toMatchObject(createStreak(42, 42, '2027-01-13'));
  });

  it('stays when the only task of the date is reopened', async () => {
    const { device, taskId } = await createTaskOwner(server);
    await device.completeTask(taskId);

    await device.reopenTask(taskId);

    expect((await device.readUser()).currentStreak).toBe(1);
    expect(await device.readStats('2027-01-12')).toMatchObject({
      doneCount: 0,
      countsForStreak: true,
    });
  });
});
