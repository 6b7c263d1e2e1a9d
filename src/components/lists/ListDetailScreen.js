import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useListOrCopy } from '../../hooks/useLists';
import { usePartnerTimerListener } from '../../hooks/usePartnerTimer';
import { useUserId } from '../../hooks/useSession';
import { useListTasks } from '../../hooks/useTasks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { BlocksPill } from '../rewards/BlocksPill';
import { SyncBanners } from '../sync/SyncBanners';
import { AddTaskComposer } from '../tasks/AddTaskComposer';
import { TaskList } from '../tasks/TaskList';
import { TimerBar } from '../timer/TimerBar';
import { LIST_FILTERS } from './listFilters';
import { ListMenuButton } from './ListMenuButton';
import { ListSummary } from './ListSummary';

function ListContent({ list }) {
  const [filter, setFilter] = useState(LIST_FILTERS.all);
  const [addedTaskId, setAddedTaskId] = useState(null);
  const listTasks = useListTasks(list.id);
  const sections = useMemo(() => filter.getSections(listTasks), [filter, listTasks]);
  usePartnerTimerListener(list.matchId);
  const isAllDone =
    filter === LIST_FILTERS.all && listTasks.open.length === 0 && listTasks.done.length > 0;
  const userId = useUserId();
  // A draft follows a shared list to its private copy.
  const draftKey = list.isShared ? deriveCopyId(list.id, userId) : list.id;

  const header = useMemo(
    () => (
      <>
        <ListSummary list={list} />
        <ChipGroup style={styles.filters}>
          {Object.values(LIST_FILTERS).map((option) => (
            <Chip
              key={option.label}
              label={option.label}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipGroup>
        <SyncBanners />
        {isAllDone && (
          <EmptyState
            isCompact
            illustration="partners"
            title="All done"
            message="Every task on this list is finished."
          />
        )}
      </>
    ),
    [list, filter, isAllDone],
  );

  function revealTask(taskId) {
    if (filter === LIST_FILTERS.done) setFilter(LIST_FILTERS.all);
    setAddedTaskId(taskId);
  }

  return (
    <>
      <TaskList
        sections={sections}
        header={header}
        emptyState={filter.emptyState}
        revealedTaskId={addedTaskId}
      />
      <TimerBar />
      <AddTaskComposer
        list={list}
        draftKey={draftKey}
        defaultFields={filter.newTaskFields}
        onAdded={revealTask}
      />
    </>
  );
}

export function ListDetailScreen({ navigation, route }) {
  const list = useListOrCopy(route.params.listId);
  const header = (
    <ScreenHeader onBack={navigation.goBack}>
      <BlocksPill />
      {list && <ListMenuButton list={list} />}
    </ScreenHeader>
  );
  return (
    <Screen isScrollable={!list} header={header}>
      {list ? (
        <ListContent list={list} />
      ) : (
        <EmptyState
          illustration="sleeping"
          title="This list was deleted"
          message="The Blocks you earned from it are still yours."
        >
          <Button label="Go back" variant="soft" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { marginBottom: 10 },
});
