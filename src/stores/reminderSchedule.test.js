import { TASK_DEFAULTS } from '@focus-buddy-do/functions/domain/tasks';
import { AppState } from 'react-native';
import { createPushFake } from '../../dev/push-fake';
import { useDocumentStore } from './documentStore';
import { useNotificationStore } from './notificationStore';
import { startReminderUpdates } from './reminderSchedule';
import { setServices, setSyncEngine } from './runtime';
import { applyTaskDocumentChanges, resetTaskStore } from './taskStore';

let push;
let stopReminderUpdates;

function storeTask(index, fields) {
  const id = `task${index}`;
  const task = { ...TASK_DEFAULTS, id, listId: 'home', title: id, createdAt: index };
  applyTaskDocumentChanges([{ id, document: { ...task, dueDate: '2027-01-13', ...fields } }]);
}

function changeAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T10:00') });
  push = createPushFake();
  setServices({ push });
  setSyncEngine({ getServerTime: () => Date.now() });
  useDocumentStore.setState({
    users: { maya: { id: 'maya', notifyReminders: true } },
    lists: { home: { name: 'Home' } },
  });
  for (let index = 0; index < 60; index += 1) storeTask(index);
  storeTask(60, { dueDate: '2027-01-14' });
  stopReminderUpdates = startReminderUpdates();
  useNotificationStore.setState({ permission: 'granted' });
  await jest.runAllTimersAsync();
  jest.spyOn(push, 'scheduleNotification');
});

afterEach(() => {
  stopReminderUpdates();
  resetTaskStore();
  jest.useRealTimers();
});

it('makes one native call for a burst of edits to one task', async () => {
  storeTask(0, { title: 'First' });
  await jest.advanceTimersByTimeAsync(100);
  storeTask(0, { title: 'Second' });

  await jest.runAllTimersAsync();

  expect(push.scheduleNotification.mock.calls).toMatchObject([[{ title: 'Second' }]]);
});

it('applies an edit at once when the app enters the background', async () => {
  storeTask(0, { done: true });

  await changeAppState('background');

  expect(push.scheduled.has('task/task0')).toBe(false);
});

it('schedules the 61st reminder on a resume after the others have passed', async () => {
  jest.setSystemTime(new Date('2027-01-13T10:00'));

  await changeAppState('active');

  expect(push.scheduleNotification.mock.calls).toMatchObject([[{ id: 'task/task60' }]]);
});

it('cancels every reminder when the permission is revoked', async () => {
  useNotificationStore.setState({ permission: 'denied' });

  await jest.runAllTimersAsync();

  expect(push.scheduled.size).toBe(0);
});

it('repeats a failed native call at the next update', async () => {
  push.scheduleNotification.mockRejectedValueOnce(new Error('Scheduling failed'));
  storeTask(0, { title: 'Renamed' });
  await jest.runAllTimersAsync();

  await changeAppState('active');

  expect(push.scheduled.get('task/task0').title).toBe('Renamed');
});
