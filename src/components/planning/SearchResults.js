import { memo, useState } from 'react';
import { useTaskOrCopy } from '../../hooks/useTasks';
import { useTaskSearch } from '../../hooks/useTaskSearch';
import { formatNumber } from '../../utils/formatNumbers';
import { getSearchSnippet } from '../../utils/tasks/searchTasks';
import { SyncBanners } from '../sync/SyncBanners';
import { TaskList } from '../tasks/TaskList';
import { TaskRow } from '../tasks/TaskRow';
import { useResultRows } from './useResultRows';

// Both states are compact, so that they fit above the keyboard.
const NO_QUERY_STATE = {
  isCompact: true,
  title: 'Find any task',
  message: 'Search the titles, notes and steps of all your lists.',
};

const NO_MATCHES_STATE = {
  isCompact: true,
  illustration: 'sleeping',
  title: 'No matching tasks',
  message: 'Try fewer or different words.',
};

// A keystroke replaces every mounted row, so none is mounted beyond the viewport until a scroll.
const VISIBLE_ROWS_ONLY_PROPS = { drawDistance: 0, maxItemsInRecyclePool: 0 };

// FlashList lays out every item, so a section is cut to this length until a scroll.
const MAX_UNSCROLLED_ITEM_COUNT = 30;

function SearchResultRow({ taskId, query }) {
  const task = useTaskOrCopy(taskId);
  return task && <TaskRow showsList task={task} snippet={getSearchSnippet(task, query)} />;
}

const renderResult = ({ id, query }) => <SearchResultRow taskId={id} query={query} />;

export const SearchResults = memo(function SearchResults({ query }) {
  const { open, done } = useTaskSearch(query);
  const [scrolledQuery, setScrolledQuery] = useState(null);
  const hasScrolled = scrolledQuery === query;
  const maxRowCount = hasScrolled ? Infinity : MAX_UNSCROLLED_ITEM_COUNT;
  const openRows = useResultRows(open, { query, maxRowCount });
  const doneRows = useResultRows(done, { query, maxRowCount });

  function recordScroll({ nativeEvent }) {
    if (nativeEvent.contentOffset.y > 0) setScrolledQuery(query);
  }

  return (
    <TaskList
      sections={[
        { id: 'open', title: `Open · ${formatNumber(open.length)}`, items: openRows },
        { id: 'done', title: `Done · ${formatNumber(done.length)}`, items: doneRows },
      ]}
      header={SyncBanners}
      emptyState={query === '' ? NO_QUERY_STATE : NO_MATCHES_STATE}
      renderTask={renderResult}
      scrollResetKey={query}
      onScroll={recordScroll}
      {...(!hasScrolled && VISIBLE_ROWS_ONLY_PROPS)}
    />
  );
});
