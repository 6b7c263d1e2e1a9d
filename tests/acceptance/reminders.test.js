import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readDocument } from '../support/adminDatabase.mjs';
import { waitForScheduledTitles } from '../support/deviceQueries';
import { findHeading } from '../support/screenQueries';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import {
  openList,
  openTab,
  pressButton,
  pressControl,
  signOut,
  toggleTask,
} from '../support/userActions';

let user;
let device;

beforeEach(async () => {
  user = await createTestUser();
  device = createTestDevice(user.googleAccount);
});

const getScheduledNotification = () => [...device.push.scheduled.values()][0];

describe('reminder of a shared task', () => {
  let partner;
  let task;

  beforeEach(async () => {
    partner = await createTestUser({ displayName: 'Jonas Richter' });
    const { listId } = await readDocument(`matches/${await matchUsers(user, partner)}`);
    task = await partner.createTask({ listId, title: 'Fix login', dueDate: '2099-01-15' });
    await startSignedInApp(user, device);
    await waitForScheduledTitles(device, ['Fix login']);
  });

  it('is cancelled when the task is completed', async () => {
    await openList('Coding');

    await toggleTask('Fix login');

    await waitForScheduledTitles(device, []);
  });

  it('is cancelled when the partner deletes the task', async () => {
    await partner.applyMutation('deleteTask', task.id);

    await waitForScheduledTitles(device, []);
  });

  it('moves when the partner re-dates the task', async () => {
    const fields = { dueDate: '2099-02-01', reminderTime: '17:30' };

    await partner.applyMutation('updateTask', task.id, fields);

    await waitFor(() =>
      expect(getScheduledNotification().triggerAt).toBe(Date.parse('2099-02-01T17:30')),
    );
  });

  it('follows the Reminders toggle', async () => {
    await openTab('Profile');

    await pressControl('switch', 'Reminders');
    await waitForScheduledTitles(device, []);

    await pressControl('switch', 'Reminders');
    await waitForScheduledTitles(device, ['Fix login']);
  });

  it('is cancelled by sign-out', async () => {
    await signOut();

    await waitForScheduledTitles(device, []);
  });

  it('opens its task from a cold start', async () => {
    await device.closeApp();

    device.push.emitOpen(getScheduledNotification());
    device.startApp();

    expect(await screen.findByDisplayValue('Fix login')).toBeOnTheScreen();
  });

  it('opens nothing for another account', async () => {
    const notification = getScheduledNotification();
    await signOut();
    device.push.emitOpen(notification);
    device.googleAccount = partner.googleAccount;

    await pressButton('Continue with Google');
    await waitForScheduledTitles(device, ['Fix login']);

    expect(screen.queryByRole('heading', { name: 'Edit task' })).not.toBeOnTheScreen();
  });
});

describe('reminder of a running timer', () => {
  beforeEach(async () => {
    const list = await user.createList('Home');
    const task = await user.createTask({ listId: list.id, title: 'Essay', estimateMin: 45 });
    await user.applyMutation('startTimeSession', randomUUID(), { taskId: task.id });
    await startSignedInApp(user, device);
    await waitForScheduledTitles(device, ['You focused for 45 min']);
  });

  it('opens Focus', async () => {
    device.push.emitOpen(getScheduledNotification());

    expect(await findHeading('Focus')).toBeOnTheScreen();
  });

  it('opens Focus on the running timer from a cold start', async () => {
    await device.closeApp();

    device.push.emitOpen(getScheduledNotification());
    device.startApp();

    expect(await findHeading('Focus')).toBeOnTheScreen();
    expect(screen.getByText('of 45 min')).toBeOnTheScreen();
  });

  it('is cancelled by a pause', async () => {
    await pressButton(/^Pause/);

    await waitForScheduledTitles(device, []);
  });
});
