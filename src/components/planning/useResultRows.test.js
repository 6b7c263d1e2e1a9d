import { renderHook } from '@testing-library/react-native';
import { useResultRows } from './useResultRows';

const createTasks = (ids) => [...ids].map((id) => ({ id }));

/** Returns the row ids of each render after the results change. Each character is a task id. */
function recordRenders(initialIds, nextIds) {
  const renders = [];
  function useRecordedRows(tasks) {
    const rows = useResultRows(tasks, { query: 'essay', maxRowCount: 7 });
    renders.push(rows.map(({ id }) => id).join(''));
  }
  const { rerender } = renderHook(useRecordedRows, { initialProps: createTasks(initialIds) });
  rerender(createTasks(nextIds));
  return renders.slice(1);
}

describe('useResultRows', () => {
  it('replaces the first rows before the others', () => {
    expect(recordRenders('abcdef', 'uvwxyz')).toEqual(['uvwxef', 'uvwxyz']);
  });

  it('never repeats a task that moves to the first rows', () => {
    expect(recordRenders('abcdef', 'fvwxyz')).toEqual(['fvwxe', 'fvwxyz']);
  });

  it('never returns more rows than there are results', () => {
    expect(recordRenders('abcdef', 'uv')).toEqual(['uv', 'uv']);
  });

  it('returns at most maxRowCount rows', () => {
    expect(recordRenders('', 'abcdefghi').at(-1)).toBe('abcdefg');
  });
});
