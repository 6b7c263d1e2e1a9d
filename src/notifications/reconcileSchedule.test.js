import { createPushFake } from '../../dev/push-fake';
import { reconcileSchedule } from './reconcileSchedule';

const REMINDER = { id: 'task/a', userId: 'maya', title: 'Pay rent', body: 'Home', triggerAt: 5000 };
let push;

beforeEach(async () => {
  push = createPushFake();
  await push.scheduleNotification(REMINDER);
});

it('does not schedule an unchanged notification again', async () => {
  jest.spyOn(push, 'scheduleNotification');

  await reconcileSchedule(push, [{ ...REMINDER }], 1000);

  expect(push.scheduleNotification).not.toHaveBeenCalled();
});

it.each([{ title: 'Pay bills' }, { body: 'Work' }, { triggerAt: 6000 }, { userId: 'jonas' }])(
  'replaces a notification after the change %j',
  async (changes) => {
    await reconcileSchedule(push, [{ ...REMINDER, ...changes }], 1000);

    expect(await push.listScheduledNotifications()).toMatchObject([changes]);
  },
);

it('cancels a notification that is no longer expected', async () => {
  await reconcileSchedule(push, [], 1000);

  expect(push.scheduled.size).toBe(0);
});

it('keeps a due notification that the system has not delivered yet', async () => {
  await reconcileSchedule(push, [], 5001);

  expect(push.scheduled.size).toBe(1);
});
