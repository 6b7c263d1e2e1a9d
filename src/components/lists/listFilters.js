import { formatNumber } from '../../utils/formatNumbers';
import { findPartitionIndex } from '../../utils/sortedArrays';

// Important tasks sort first, so they are a prefix of the array.
const selectImportant = (tasks) =>
  tasks.slice(
    0,
    findPartitionIndex(tasks, (task) => task.important),
  );

function createSections(openTasks, doneTasks) {
  return [
    { id: 'open', items: openTasks },
    { id: 'done', title: `Done · ${formatNumber(doneTasks.length)}`, items: doneTasks },
  ];
}

/** `newTaskFields` apply to a task that is added while the filter is selected. */
export const LIST_FILTERS = {
  all: {
    label: 'All',
    getSections: ({ open, done }) => createSections(open, done),
    emptyState: {
      title: 'Nothing here yet',
      message: 'Add one small task below. Starting is the hard part.',
    },
  },
  important: {
    label: 'Important',
    getSections: ({ open, done }) => createSections(selectImportant(open), selectImportant(done)),
    newTaskFields: { important: true },
    emptyState: {
      title: 'No important tasks',
      message: 'Star a task to put it first. It earns 2 Blocks instead of 1.',
    },
  },
  done: {
    label: 'Done',
    getSections: ({ done }) => [{ id: 'done', items: done }],
    emptyState: {
      illustration: 'sleeping',
      title: 'Nothing done yet',
      message: 'Tick a task and it lands here, with the Blocks it earned.',
    },
  },
};
