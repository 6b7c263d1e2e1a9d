import { useDeferredValue, useMemo } from 'react';

const IMMEDIATE_ROW_COUNT = 4;

/**
 * Returns an `{id, query}` for each of the first `maxRowCount` of `tasks`. The frame of a keystroke
 * replaces IMMEDIATE_ROW_COUNT rows; the others follow in a render that a keystroke can interrupt.
 */
export function useResultRows(tasks, { query, maxRowCount }) {
  const rows = useMemo(
    () => tasks.slice(0, maxRowCount).map(({ id }) => ({ id, query })),
    [tasks, query, maxRowCount],
  );
  const previousRows = useDeferredValue(rows);
  if (previousRows === rows) return rows;

  const immediateRows = rows.slice(0, IMMEDIATE_ROW_COUNT);
  const remainingRows = previousRows
    .slice(IMMEDIATE_ROW_COUNT, rows.length)
    .filter(({ id }) => !immediateRows.some((row) => row.id === id));
  return immediateRows.concat(remainingRows);
}
