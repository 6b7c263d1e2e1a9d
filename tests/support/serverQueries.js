import { waitFor } from '@testing-library/react-native';
import { queryDocuments, readDocument } from './adminDatabase.mjs';
import { readSessions } from './timerFixtures.mjs';

/** Resolves to the user's documents of `collection` on the server, oldest first. */
export async function readMemberDocuments(collection, { userId }) {
  const documents = await queryDocuments(collection, ['memberIds', 'array-contains', userId]);
  return documents.sort((first, second) => first.createdAt - second.createdAt);
}

export function waitForServerDocument(path, expectedFields) {
  return waitFor(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

/** Waits until the user's tasks on the server, oldest first, match `expectedTasks`. */
export function waitForServerTasks(user, expectedTasks) {
  return waitFor(async () =>
    expect(await readMemberDocuments('tasks', user)).toMatchObject(expectedTasks),
  );
}

/** Waits until the user's time sessions on the server, oldest first, match `expectedSessions`. */
export function waitForServerSessions(user, expectedSessions) {
  return waitFor(async () => expect(await readSessions(user)).toMatchObject(expectedSessions));
}
