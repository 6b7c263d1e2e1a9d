// The newest page of each opened conversation, stored on the device for reading offline.
import { getLocalValue, setLocalValue } from './localValues';

export const MESSAGE_PAGE_SIZE = 50;

export function getRecentMessages(matchId) {
  return getLocalValue(`messages/${matchId}`) ?? [];
}

export function storeRecentMessages(matchId, messages) {
  setLocalValue(`messages/${matchId}`, messages.slice(-MESSAGE_PAGE_SIZE));
}
