import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryDocuments, readDocument } from '../support/adminDatabase.mjs';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, openList, openTask, pressButton } from '../support/userActions';

export const RETRY_MESSAGE = "Couldn't save. Your edit is safe here.";

export const findTask = (name, options) => screen.findByRole('checkbox', { name, ...options });
export const findBalance = (amount) =>
  screen.findByLabelText(new RegExp(`^Balance: ${amount} Block`));

export function waitForTextRemoval(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export const waitForSync = () => waitForTextRemoval(/^Pending/);

export async function editTask(title, label, text) {
  await openTask(title);
  await enterText(label, text);
  await pressButton('Save');
  await waitForTextRemoval('Edit task');
}

/** Uses the accessibility action that stands for the swipe. */
export async function deleteTask(title) {
  const row = await screen.findByRole('button', { name: new RegExp(`^Edit ${title}`) });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

/** Before each test, opens a new user's list "Biology", which has the task "Read ch. 3". */
export function setUpSyncScenario() {
  const scenario = {
    readServerTask: () => readDocument(`tasks/${scenario.task.id}`),
    async readServerTitles() {
      const tasks = await queryDocuments('tasks', ['createdBy', '==', scenario.user.userId]);
      return tasks
        .filter(({ deletedAt }) => !deletedAt)
        .map(({ title }) => title)
        .sort();
    },
  };

  beforeEach(async () => {
    const user = await createTestUser();
    const list = await user.createList('Biology');
    const task = await user.createTask({ listId: list.id, title: 'Read ch. 3' });
    Object.assign(scenario, { user, list, task, device: await startSignedInApp(user) });
    await openList('Biology');
    await findTask('Read ch. 3');
  });

  return scenario;
}
