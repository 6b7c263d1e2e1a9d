// The SDK keeps a listener's whole result in memory and delivers it in one synchronous step.
// The size exceeds the 1,000 tasks that one commit, an unmatch, can give the same `syncedAt`.
export const PAGE_SIZE = 2000;

function comparePositions(first, second) {
  return first.syncedAt - second.syncedAt || (first.id < second.id ? -1 : 1);
}

/**
 * Like `backend.subscribeToQuery`, but listens to one page at a time in `syncedAt` order and moves
 * on when the page is full. The snapshot that fills a page has `pageEndTime`, its last `syncedAt`.
 */
export function subscribeInPages(backend, query, onSnapshot, onError) {
  let detachListener;

  function attachPage(after) {
    const positionsById = new Map();

    function handleSnapshot(snapshot) {
      snapshot.changedDocuments.forEach(({ id, syncedAt }) =>
        positionsById.set(id, { id, syncedAt }),
      );
      snapshot.removedIds.forEach((id) => positionsById.delete(id));
      // A document that leaves a page is not deleted: only a tombstone says that.
      const pageSnapshot = { ...snapshot, removedIds: [] };
      if (!snapshot.isFromCache && positionsById.size >= PAGE_SIZE) {
        const { id, syncedAt } = [...positionsById.values()].sort(comparePositions).at(-1);
        detachListener();
        attachPage({ id, syncedAt: new Date(syncedAt) });
        pageSnapshot.pageEndTime = syncedAt;
      }
      onSnapshot(pageSnapshot);
    }

    const pageQuery = { ...query, orderBy: ['syncedAt', 'asc'], limit: PAGE_SIZE, after };
    detachListener = backend.subscribeToQuery(pageQuery, handleSnapshot, onError);
  }

  attachPage(undefined);
  return () => detachListener();
}
