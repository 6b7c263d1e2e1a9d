import { useRef } from 'react';
import { useCalendar } from '../../hooks/useCalendar';
import { usePartner } from '../../hooks/usePartner';
import { useIsLoaded } from '../../hooks/useSync';
import { useTaskPicker } from '../../hooks/useTaskPicker';
import { CardSegment } from '../../ui/CardSegment';
import { EmptyState } from '../../ui/EmptyState';
import { FieldError } from '../../ui/FieldError';
import { SearchField } from '../../ui/SearchField';
import { SectionList } from '../../ui/SectionList';
import { Sheet } from '../../ui/Sheet';
import { getPlanningDetails } from '../../utils/tasks/taskDetails';
import { RowsPlaceholder } from '../sync/RowsPlaceholder';
import { PickerRow } from './PickerRow';

function NewTaskRow({ quickAdd: { parsed, error, submitTask }, list }) {
  const calendar = useCalendar();
  if (error) return <FieldError message={error} />;
  const listName = list?.isShared ? 'the shared list' : list?.name;
  const text = listName ? `Add to ${listName}` : 'Add task';
  return (
    <CardSegment isFirst isLast>
      <PickerRow
        label={`Add and start ${parsed.title}`}
        title={parsed.title}
        details={[
          { key: 'list', icon: 'plus', color: 'primary', text },
          ...getPlanningDetails({ ...parsed, steps: {} }, { calendar }),
        ]}
        onPress={submitTask}
      />
    </CardSegment>
  );
}

function NoTasksContent() {
  if (!useIsLoaded('tasks')) return <RowsPlaceholder errorTitle="Couldn't load your tasks" />;
  return (
    <EmptyState isCompact title="No open tasks" message="Type one above and start right away." />
  );
}

/** Calls `onPick(taskId)` with an open task or a new one. Without a `matchId` the timer is solo. */
export function TaskPickerSheet({ matchId, onPick, onClose }) {
  const calendar = useCalendar();
  const partner = usePartner(matchId);
  const listRef = useRef(null);
  const { quickAdd, sections, targetList, pickTask } = useTaskPicker({ matchId, onPick });

  function changeQuery(text) {
    quickAdd.changeText(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const renderTask = (task) => (
    <PickerRow
      label={`Start ${task.title}`}
      title={task.title}
      details={getPlanningDetails(task, { calendar })}
      onPress={() => pickTask(task.id)}
    />
  );

  return (
    <Sheet
      isFullHeight
      title="What will you focus on?"
      subtitle={
        partner
          ? `${partner.firstName} will see the task's title.`
          : 'Only you will see this timer.'
      }
      onClose={onClose}
    >
      <SearchField label="Find or add a task" value={quickAdd.text} onChangeText={changeQuery} />
      <SectionList
        ref={listRef}
        hasGutter={false}
        sections={sections}
        renderItem={renderTask}
        ListHeaderComponent={
          quickAdd.hasText ? <NewTaskRow quickAdd={quickAdd} list={targetList} /> : null
        }
        ListEmptyComponent={quickAdd.hasText ? null : NoTasksContent}
      />
    </Sheet>
  );
}
