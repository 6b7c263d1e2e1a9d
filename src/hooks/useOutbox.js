import { useMemo } from 'react';
import { OUTBOX_KEY, outboxActions } from '../stores/outbox';
import { useLocalValue } from './useLocalValue';

export const useOutboxActions = () => outboxActions;

export function useOutboxMessages(matchId) {
  const [outbox] = useLocalValue(OUTBOX_KEY);
  return useMemo(
    () => outbox?.filter(({ channelId }) => channelId === matchId) ?? [],
    [outbox, matchId],
  );
}
