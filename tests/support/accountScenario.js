import { waitForScheduledTitles } from './deviceQueries';
import { createTestDevice, startSignedInApp } from './testDevice';
import { setServiceReachable } from './testNetwork';
import { createTestUser } from './testUsers.mjs';
import { addTask, openList, pressButton } from './userActions';

/** Resolves to a new user with the task "Lab report" in "Biology", and to that user's device. */
export async function createAccountScenario() {
  const user = await createTestUser();
  const list = await user.createList('Biology');
  await user.createTask({ listId: list.id, title: 'Lab report', dueDate: '2099-01-15' });
  const device = createTestDevice(user.googleAccount);

  /** Resolves once the task's reminder is scheduled. */
  async function startApp() {
    await startSignedInApp(user, device);
    await waitForScheduledTitles(device, ['Lab report']);
  }

  /** Leaves the callables unreachable. */
  async function startAppWithPendingTask() {
    await startApp();
    setServiceReachable('functions', false);
    await openList('Biology');
    await addTask('Unsent task');
    await pressButton('Back');
  }

  return { user, device, startApp, startAppWithPendingTask };
}
