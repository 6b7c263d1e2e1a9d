import { useEffect } from 'react';
import { useOutboxActions } from '../../hooks/useOutbox';

/** Sends the messages that were still being sent when the app last closed. Renders nothing. */
export function OutboxSender() {
  const { drainOutbox } = useOutboxActions();
  useEffect(() => {
    drainOutbox();
  }, [drainOutbox]);
  return null;
}
