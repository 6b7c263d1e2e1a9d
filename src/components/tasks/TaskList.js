import { useEffect } from 'react';
import { useRowMoveAnimation } from '../../hooks/useRowMoveAnimation';
import { useIsLoaded } from '../../hooks/useSync';
import { EmptyState } from '../../ui/EmptyState';
import { SectionList } from '../../ui/SectionList';
import { RowsPlaceholder } from '../sync/RowsPlaceholder';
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

  useEffect(() => {
    if (scrollResetKey) listRef.current.scrollToTop();
  }, [listRef, scrollResetKey]);

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      renderItem={renderTask}
      revealedItemId={revealedTaskId}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isLoaded ? (
          <EmptyState {...emptyState} />
        ) : (
          <RowsPlaceholder errorTitle="Couldn't load your tasks" />
        )
      }
      {...props}
    />
  );
}
