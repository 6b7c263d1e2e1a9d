import { MAX_ACTIVE_MATCH_COUNT } from '@focus-buddy-do/functions/domain/matches';
import { useMemo } from 'react';
import { useDocumentStore } from '../stores/documentStore';
import { countUnreadMessages, groupConversations } from '../utils/chat/conversations';
import { useUserId } from './useSession';

/** Returns `{activeMatches, endedMatches}`. */
export function useConversations() {
  const matchesById = useDocumentStore((state) => state.matches);
  return useMemo(() => groupConversations(matchesById), [matchesById]);
}

export function useIsAtMatchLimit() {
  return useConversations().activeMatches.length >= MAX_ACTIVE_MATCH_COUNT;
}

export function useTotalUnreadCount() {
  const userId = useUserId();
  return useDocumentStore(({ matches }) => countUnreadMessages(matches, userId));
}
