import { create } from 'zustand';
import { CACHED_COLLECTIONS } from '../sync/collections';

const collections = CACHED_COLLECTIONS.filter((collection) => collection !== 'tasks');

/** Maps each cached collection other than tasks to its visible documents by id. */
export const useDocumentStore = create(() =>
  Object.fromEntries(collections.map((collection) => [collection, {}])),
);

export function applyDocumentChanges(collection, changes) {
  const documentsById = { ...useDocumentStore.getState()[collection] };
  for (const { id, document } of changes) {
    if (document) documentsById[id] = document;
    else delete documentsById[id];
  }
  useDocumentStore.setState({ [collection]: documentsById });
}

/** The device can read only its own user document. */
export function selectProfile(state) {
  return Object.values(state.users)[0];
}

export function getProfile() {
  return selectProfile(useDocumentStore.getState());
}
