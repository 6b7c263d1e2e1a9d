import { useEffect, useEffectEvent } from 'react';
import { useRowMoveAnimation } from '../../hooks/useRowMoveAnimation';
import { useIsLoaded } from '../../hooks/useSync';
import { EmptyState } from '../../ui/EmptyState';
import { SectionList } from '../../ui/SectionList';
import { SkeletonRows } from '../../ui/SkeletonRows';
import { flattenSections } from '../../utils/flattenSections';
import { TaskRow } from './TaskRow';

const renderTaskRow = (task) => <TaskRow task={task} />;

/**
 * A SectionList of tasks. `emptyState` holds the props of EmptyState. When `revealedTaskId`
 * changes, the list scrolls to that task unless it is already visible; when `scrollResetKey`
 * changes, it scrolls to the top. Other props go to SectionList.
 */
export function TaskList({
  sections,
  header,
  emptyState,
  revealedTaskId,
  scrollResetKey,
  renderTask = renderTaskRow,
  ...props
}) {
  const listRef = useRowMoveAnimation();
  const isLoaded = useIsLoaded('tasks');

  const revealTask = useEffectEvent((taskId) => {
    const index = flattenSections(sections).findLastIndex(({ id }) => id === taskId);
    const list = listRef.current;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index === -1 || (index > startIndex && index < endIndex)) return;
    // scrollToIndex renders five intermediate screens of rows to refine its estimate.
    const rowTop = list.getFirstItemOffset() + list.getLayout(index).y;
    list.scrollToOffset({ offset: rowTop - list.getWindowSize().height / 2, animated: false });
  });
  useEffect(() => {
    if (revealedTaskId) revealTask(revealedTaskId);
  }, [revealedTaskId]);
  useEffect(() => {
    if (scrollResetKey) listRef.current.scrollToTop();
  }, [listRef, scrollResetKey]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderItem={renderTask}
      ListHeaderComponent={header}
      ListEmptyComponent={isLoaded ? <EmptyState {...emptyState} /> : <SkeletonRows />}
      {...props}
    />
  );
}
