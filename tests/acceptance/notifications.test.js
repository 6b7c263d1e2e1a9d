import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { readDocument } from '../support/adminDatabase.mjs';
import { signOut, waitForScheduledTitles } from '../support/settingsActions';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import {
  enterText,
  openList,
  openTab,
  pressButton,
  pressControl,
  toggleTask,
} from '../support/userActions';

let user;
let device;

beforeEach(async () => {
  user = await createTestUser();
  device = createTestDevice(user.googleAccount);
});

const startApp = () => startSignedInApp(user, device);
const findToggle = (name, checked) => screen.findByRole('switch', { name, checked });
const getScheduledNotification = () => [...device.push.scheduled.values()][0];

describe('permission', () => {
  it('is requested only after the first list is created', async () => {
    await startApp();
    await screen.findByText('No lists yet — create your first');
    await pressButton('New list');
    await enterText('List name', 'Home');
    expect(device.push.requests).toEqual([]);

    await pressButton('Create list');

    await waitFor(() => expect(device.push.requests).toEqual(['requestPermission']));
  });

  it('is requested by a toggle before there is a list', async () => {
    await startApp();
    await openTab('Profile');

    await pressControl('switch', 'Reminders');

    expect(await findToggle('Reminders', true)).toBeOnTheScreen();
  });

  describe('when denied', () => {
    beforeEach(async () => {
      const list = await user.createList('Home');
      await user.createTask({ listId: list.id, title: 'Pay rent', dueDate: '2099-01-15' });
      device.push.promptResult = 'denied';
      await startApp();
      await openTab('Profile');
      await pressButton('Enable in system settings');
    });

    it('shows both toggles off beside a link to the system settings', async () => {
      expect(await findToggle('Reminders', false)).toBeOnTheScreen();
      expect(await findToggle('Chat notifications', false)).toBeOnTheScreen();
      expect(device.push.requests).toEqual(['requestPermission', 'openSettings']);
    });

    it('is read again on return from the system settings', async () => {
      device.push.permission = 'granted';

      device.setAppState('active');

      await waitForScheduledTitles(device, ['Pay rent']);
      expect(screen.queryByText('Enable in system settings')).not.toBeOnTheScreen();
    });
  });
});

describe('reminder of a shared task', () => {
  let partner;
  let task;

  beforeEach(async () => {
    partner = await createTestUser({ displayName: 'Jonas Richter' });
    const { listId } = await readDocument(`matches/${await matchUsers(user, partner)}`);
    task = await partner.createTask({ listId, title: 'Fix login', dueDate: '2099-01-15' });
    await startApp();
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
    await startApp();
    await waitForScheduledTitles(device, ['You focused for 45 min']);
  });

  it('opens Focus', async () => {
    device.push.emitOpen(getScheduledNotification());

    expect(await screen.findByRole('heading', { name: 'Focus' })).toBeOnTheScreen();
  });

  it('is cancelled by a pause', async () => {
    await pressButton(/^Pause/);

    await waitForScheduledTitles(device, []);
  });
});

describe('chat notification', () => {
  let partner;
  let matchId;
  let presentedBodies;

  const sendMessage = (sender, text) =>
    sender.callFunction('sendMessage', { messageId: randomUUID(), matchId, text });

  /** Resolves once the message has reached the device's cache. */
  async function deliverMessage(text) {
    await sendMessage(partner, text);
    await waitFor(() => expect(JSON.stringify([...device.storage.items])).toContain(text));
  }

  beforeEach(async () => {
    partner = await createTestUser({ displayName: 'Jonas Richter' });
    matchId = await matchUsers(user, partner);
    presentedBodies = [];
    device.push.permission = 'granted';
    device.push.onMessage(({ body }) => presentedBodies.push(body));
    await startApp();
    await screen.findByText('Jonas');
  });

  it('follows the Chat notifications toggle', async () => {
    await openTab('Profile');

    await pressControl('switch', 'Chat notifications');
    await deliverMessage('While off');
    await pressControl('switch', 'Chat notifications');
    await deliverMessage('While on');

    expect(presentedBodies).toEqual(['While on']);
  });

  it('omits a message that was sent while the app was closed', async () => {
    await device.closeApp();
    await sendMessage(partner, 'While closed');
    device.startApp();
    await screen.findByRole('tab', { name: 'Chat, 1 unread' });

    await deliverMessage('While running');

    expect(presentedBodies).toEqual(['While running']);
  });

  describe('after it is tapped', () => {
    beforeEach(async () => {
      await deliverMessage('Ready?');
      device.push.emitOpen(device.push.presented.get(`chat/${matchId}`));
      await screen.findByText('Ready?');
    });

    it('is not repeated for the open conversation', async () => {
      await deliverMessage('Starting now');

      expect(presentedBodies).toEqual(['Ready?']);
    });

    it('is presented again once the app is in the background', async () => {
      device.setAppState('background');

      await deliverMessage('Starting now');

      expect(presentedBodies).toEqual(['Ready?', 'Starting now']);
    });
  });

  it('is dismissed when the conversation is read on another device', async () => {
    await deliverMessage('Ready?');
    expect(device.push.presented.size).toBe(1);

    await user.callFunction('markConversationRead', { matchId, sequenceNumber: 1 });

    await waitFor(() => expect(device.push.presented.size).toBe(0));
  });
});
