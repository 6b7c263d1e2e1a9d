import { startTransition, useEffect, useMemo, useState } from 'react';

// FlashList assumes 200-point rows at first, so its first layout pass mounts this many.
const BATCH_SIZE = 4;

// About one screen. From this count on, virtualization limits the mounted rows.
const MAX_INCREMENTAL_COUNT = 12;

/**
 * Returns a prefix of `rows` that grows by at most BATCH_SIZE in each render, until it is all of
 * `rows`. The frame that answers an input therefore never mounts a whole screen of rows.
 */
export function useIncrementalRows(rows) {
  const [mountedCount, setMountedCount] = useState(0);
  const rowLimit = mountedCount < MAX_INCREMENTAL_COUNT ? mountedCount + BATCH_SIZE : Infinity;
  const renderedCount = Math.min(rows.length, rowLimit, MAX_INCREMENTAL_COUNT);
  useEffect(() => startTransition(() => setMountedCount(renderedCount)), [renderedCount]);
  return useMemo(() => (rows.length > rowLimit ? rows.slice(0, rowLimit) : rows), [rows, rowLimit]);
}
