import { useCallback } from 'react';
import { useDocumentStore } from '../stores/documentStore';
import { DRAFT_KEY_PREFIX, selectLocalValue, setLocalValue } from '../stores/localValues';

/** Like useState, for a per-account value that survives a restart. Undefined until it is set. */
export function useLocalValue(key) {
  const value = useDocumentStore((state) => selectLocalValue(state, key));
  const setValue = useCallback((newValue) => setLocalValue(key, newValue), [key]);
  return [value, setValue];
}

/** Like useState(''), for unsent text that survives leaving the screen. */
export function useDraft(draftKey) {
  const [text = '', setValue] = useLocalValue(DRAFT_KEY_PREFIX + draftKey);
  return [text, (newText) => setValue(newText === '' ? undefined : newText)];
}
