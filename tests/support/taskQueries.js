import { screen, waitFor } from '@testing-library/react-native';
import { queryDocuments } from './adminDatabase.mjs';

/** Resolves to the user's documents of `collection` on the server, oldest first. */
export async function readMemberDocuments(collection, { userId }) {
  const documents = await queryDocuments(collection, ['memberIds', 'array-contains', userId]);
  return documents.sort((first, second) => first.createdAt - second.createdAt);
}

/** Waits until the user's tasks on the server, oldest first, match `expectedTasks`. */
export function expectServerTasks(user, expectedTasks) {
  return waitFor(async () =>
    expect(await readMemberDocuments('tasks', user)).toMatchObject(expectedTasks),
  );
}

/**
 * Waits until the screen's task rows, each as "title, detail, …", are `expectedRows` in any order.
 * FlashList recycles cells, so the order of the elements is not the displayed order.
 */
export function expectTaskRows(expectedRows) {
  return waitFor(() => {
    const rows = screen.queryAllByRole('button', { name: /^Edit / });
    const rowTexts = rows.map((row) => row.props.accessibilityLabel.replace('Edit ', ''));
    expect(rowTexts.sort()).toEqual(expectedRows.toSorted());
  });
}
