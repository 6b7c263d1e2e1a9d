import { useEffect } from 'react';
import { DRAFT_KEY_PREFIX, getLocalValue, setLocalValue } from '../stores/localValues';

/** Returns the changes that the form had when the process or the session ended. */
export function readFormDraft(draftKey) {
  return getLocalValue(DRAFT_KEY_PREFIX + draftKey) ?? {};
}

/** Stores the memoized `changes` of a form until it unmounts. */
export function useFormDraft(draftKey, changes) {
  const key = DRAFT_KEY_PREFIX + draftKey;
  useEffect(() => {
    setLocalValue(key, Object.keys(changes).length > 0 ? changes : undefined);
  }, [key, changes]);
  // An expired session closes the sync engine first, which then ignores this removal.
  useEffect(() => () => setLocalValue(key, undefined), [key]);
}
