import { useEffect, useRef } from 'react';

function scrollRowIntoView(list, index) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index > startIndex && index < endIndex) return;
  // scrollToIndex renders five intermediate screens of rows to refine its estimate.
  const rowTop = list.getFirstItemOffset() + list.getLayout(index).y;
  list.scrollToOffset({ offset: rowTop - list.getWindowSize().height / 2, animated: false });
}

/** Scrolls the FlashList in `listRef` to the row `rowId`, once, as soon as `rows` contains it. */
export function useRowReveal(listRef, rows, rowId) {
  const revealedRowIdRef = useRef(null);
  useEffect(() => {
    if (!rowId || rowId === revealedRowIdRef.current) return;
    const index = rows.findLastIndex(({ id }) => id === rowId);
    if (index === -1) return;
    revealedRowIdRef.current = rowId;
    scrollRowIntoView(listRef.current, index);
  }, [listRef, rows, rowId]);
}
