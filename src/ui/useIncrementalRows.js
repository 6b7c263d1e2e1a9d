import { startTransition, useEffect, useMemo, useState } from 'react';

// FlashList assumes 200-point rows at first, so its first layout pass mounts this many.
const BATCH_SIZE = 4;
const TRANSITION_BATCH_SIZE = 8;

// From this count on, virtualization limits the mounted rows.
const SCREEN_ROW_COUNT = 12;

/**
 * Returns a prefix of `rows` that grows by at most BATCH_SIZE in the frame that answers an input.
 * Transitions then extend it to a screen of rows, and to all of them.
 */
export function useIncrementalRows(rows) {
  const [baseCount, setBaseCount] = useState(0);
  const rowLimit = baseCount < SCREEN_ROW_COUNT ? baseCount + BATCH_SIZE : Infinity;
  const nextBaseCount = Math.min(rows.length, baseCount + TRANSITION_BATCH_SIZE, SCREEN_ROW_COUNT);
  useEffect(() => startTransition(() => setBaseCount(nextBaseCount)), [nextBaseCount]);
  return useMemo(() => (rows.length > rowLimit ? rows.slice(0, rowLimit) : rows), [rows, rowLimit]);
}
