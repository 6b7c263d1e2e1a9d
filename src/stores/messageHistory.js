import { createStore } from 'zustand';
import {
  getLastSequenceNumber,
  hasOlderMessages,
  mergeMessages,
} from '../utils/chat/loadedMessages';
import { removeDeliveredMessages } from './outbox';
import { getRecentMessages, MESSAGE_PAGE_SIZE, storeRecentMessages } from './recentMessages';
import { getServices, getSyncEngine } from './runtime';

/** Describes the newest page of the messages that are `operator` (`<` or `>`) `sequenceNumber`. */
function createPageQuery(matchId, operator, sequenceNumber) {
  return {
    path: 'messages',
    where: [
      ['channelId', '==', matchId],
      ['sequenceNumber', operator, sequenceNumber],
    ],
    orderBy: ['sequenceNumber', 'desc'],
    limit: MESSAGE_PAGE_SIZE,
  };
}

/**
 * Returns the store of one open conversation. `messages` is oldest first and has no gap;
 * `pagingStatus` is `idle`, `loading` or `failed`.
 */
export function createMessageHistory(matchId) {
  return createStore((setState, getState) => {
    function addMessages(incomingMessages) {
      setState({ messages: mergeMessages(getState().messages, incomingMessages) });
    }

    // A message that leaves the query's limit is reported as removed, so removals are ignored.
    function handleSnapshot({ changedDocuments }) {
      if (changedDocuments.length === 0) return;
      addMessages(changedDocuments);
      storeRecentMessages(matchId, getState().messages);
      removeDeliveredMessages();
    }

    /** Reads only the messages that the device does not have. Returns the stop function. */
    function subscribeToMessages() {
      const query = createPageQuery(matchId, '>', getLastSequenceNumber(getState().messages));
      return getSyncEngine().subscribeToQuery(query, handleSnapshot);
    }

    async function loadOlderMessages() {
      const { messages, pagingStatus } = getState();
      if (pagingStatus === 'loading' || !hasOlderMessages(messages)) return;
      setState({ pagingStatus: 'loading' });
      try {
        const query = createPageQuery(matchId, '<', messages[0].sequenceNumber);
        addMessages(await getServices().backend.fetchDocuments(query));
        setState({ pagingStatus: 'idle' });
      } catch {
        setState({ pagingStatus: 'failed' });
      }
    }

    return {
      messages: getRecentMessages(matchId),
      pagingStatus: 'idle',
      subscribeToMessages,
      loadOlderMessages,
    };
  });
}
