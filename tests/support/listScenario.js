import { screen, waitFor } from '@testing-library/react-native';
import { startSignedInApp } from './testDevice';
import { createTestUser } from './testUsers.mjs';
import { openList } from './userActions';

/** Creates a list of `user` with one task, in order, for each entry of `taskFields`. */
export async function createListWithTasks(user, name, taskFields) {
  const { id: listId } = await user.createList(name);
  const tasks = [];
  for (const fields of taskFields) tasks.push(await user.createTask({ listId, ...fields }));
  return { listId, tasks };
}

/** Starts the app for a new user and opens the list "Biology", which holds the given tasks. */
export async function startAppInList(...taskFields) {
  const user = await createTestUser();
  const { listId, tasks } = await createListWithTasks(user, 'Biology', taskFields);
  const device = await startSignedInApp(user);
  await openList('Biology');
  await waitFor(() => expect(screen.queryAllByRole('checkbox').length).toBe(tasks.length));
  return { user, device, listId, tasks };
}
