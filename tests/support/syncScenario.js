import { screen } from '@testing-library/react-native';
import { queryDocuments, readDocument } from './adminDatabase.mjs';
import { startAppInList } from './listScenario';
import { waitForTextRemoval } from './screenQueries';
import { enterText, openTask, pressButton } from './userActions';

export const RETRY_MESSAGE = "Couldn't save. Your edit is safe here.";

export const waitForSync = () => waitForTextRemoval(/^Pending/);

export async function editTask(title, label, text) {
  await openTask(title);
  await enterText(label, text);
  await pressButton('Save');
  await waitForTextRemoval('Edit task');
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
    async disconnectDevice() {
      scenario.device.setOnline(false);
      await screen.findByText("You're offline");
    },
    /** Requires a pending edit. Resolves once it has synced. */
    async reconnectDevice() {
      await screen.findAllByText(/^Pending/);
      scenario.device.setOnline(true);
      await waitForSync();
    },
  };

  beforeEach(async () => {
    const { user, device, listId, tasks } = await startAppInList({ title: 'Read ch. 3' });
    Object.assign(scenario, { user, device, listId, task: tasks[0] });
  });

  return scenario;
}
