import { renderHook } from '@testing-library/react-native';
import { useIncrementalRows } from './useIncrementalRows';

/** Returns the row count of each render after the input changes from `initialCount` to `nextCount`. */
function recordRowCounts(initialCount, nextCount) {
  const rowCounts = [];
  const { rerender } = renderHook((rows) => rowCounts.push(useIncrementalRows(rows).length), {
    initialProps: Array(initialCount).fill('row'),
  });
  rowCounts.length = 0;
  rerender(Array(nextCount).fill('row'));
  return [...new Set(rowCounts)];
}

describe('useIncrementalRows', () => {
  it('fills an empty list in batches', () => {
    expect(recordRowCounts(0, 1000)).toEqual([4, 12, 1000]);
  });

  it('continues from the rows that are already mounted', () => {
    expect(recordRowCounts(6, 1000)).toEqual([10, 1000]);
  });

  it('returns a single added row in the first render', () => {
    expect(recordRowCounts(8, 9)).toEqual([9]);
  });

  it('never truncates a list that fills the screen', () => {
    expect(recordRowCounts(20, 1000)).toEqual([1000]);
  });
});
