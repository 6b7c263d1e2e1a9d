// Per-account values that exist only on this device. They survive a restart; sign-out clears them.
import { useDocumentStore } from './documentStore';
import { cacheDocuments, getSyncEngine } from './runtime';

export const DRAFT_KEY_PREFIX = 'draft/';

export function selectLocalValue(state, key) {
  return state.localValues[key]?.value;
}

export function getLocalValue(key) {
  return selectLocalValue(useDocumentStore.getState(), key);
}

/** A `value` of undefined removes the key. */
export function setLocalValue(key, value) {
  if (value === getLocalValue(key)) return;
  if (value === undefined) getSyncEngine().updateCache('localValues', { removedIds: [key] });
  else cacheDocuments('localValues', [{ id: key, value }]);
}

export function listDraftKeys() {
  const { localValues } = useDocumentStore.getState();
  return Object.keys(localValues).filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
}
