import { useEffect, useEffectEvent, useState } from 'react';
import { getServices } from '../stores/runtime';
import { useAsyncAction } from './useAsyncAction';
import { useUserId } from './useSession';
import { useIsOffline } from './useSync';

const PAGE_SIZE = 30;

/** Pages through the ledger, newest first. A page that failed offline loads on reconnection. */
export function useBlocksHistory() {
  const userId = useUserId();
  const isOffline = useIsOffline();
  const [{ entries, hasMore }, setHistory] = useState({ entries: [], hasMore: true });

  const { runAction: loadNextPage, error } = useAsyncAction(async () => {
    if (!hasMore) return;
    const page = await getServices().backend.fetchDocuments({
      path: 'blockLedger',
      where: [['userId', '==', userId]],
      orderBy: ['createdAt', 'desc'],
      after: entries.at(-1),
      limit: PAGE_SIZE,
    });
    setHistory({ entries: [...entries, ...page], hasMore: page.length === PAGE_SIZE });
  });

  const loadOnConnection = useEffectEvent(loadNextPage);
  useEffect(() => {
    if (!isOffline) loadOnConnection();
  }, [isOffline]);

  return { entries, hasMore, hasFailed: error !== null, loadNextPage };
}
