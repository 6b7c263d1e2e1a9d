import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createMessageHistory } from '../stores/messageHistory';

/** Listens to a conversation while mounted. Returns `{messages, pagingStatus, loadOlderMessages}`. */
export function useMessageHistory(matchId) {
  const store = useMemo(() => createMessageHistory(matchId), [matchId]);
  const { subscribeToMessages, ...history } = useStore(store);
  useEffect(() => subscribeToMessages(), [subscribeToMessages]);
  return history;
}
