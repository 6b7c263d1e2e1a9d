import { useCalendar } from '../../hooks/useCalendar';
import { useMoveTasksToToday, useTodayTasks } from '../../hooks/useDatedTasks';
import { EmptyState } from '../../ui/EmptyState';
import { PageTitle } from '../../ui/PageTitle';
import { Screen } from '../../ui/Screen';
import { TextButton } from '../../ui/TextButton';
import { formatLongDate } from '../../utils/formatDates';
import { formatCount, formatMinutes, formatNumber } from '../../utils/formatNumbers';
import { SyncBanners } from '../sync/SyncBanners';
import { DatedTaskList } from './DatedTaskList';
import { PlanningHeader } from './PlanningHeader';

const NOTHING_PLANNED_STATE = {
  illustration: 'sleeping',
  title: 'Nothing planned for today',
  message: 'Add one thing you would be glad to have done by tonight.',
};

const ALL_DONE_STATE = {
  illustration: 'partners',
  title: 'All done for today',
  message: 'You finished everything you planned. Enjoy the rest of your day.',
};

function describeWorkload(tasks) {
  const countText = formatCount(tasks.length, 'task');
  const totalMin = tasks.reduce((sum, task) => sum + (task.estimateMin ?? 0), 0);
  return totalMin > 0 ? `${countText} · about ${formatMinutes(totalMin)}` : countText;
}

export function TodayScreen() {
  const calendar = useCalendar();
  const { overdueTasks, todayTasks, doneTasks } = useTodayTasks();
  const moveTasksToToday = useMoveTasksToToday();
  const openTasks = overdueTasks.concat(todayTasks);
  const hasOpenTasks = openTasks.length > 0;
  const dateText = formatLongDate(calendar.today, calendar);

  const sections = [
    {
      id: 'overdue',
      title: 'Overdue',
      color: 'danger',
      action: <TextButton label="Move to today" onPress={() => moveTasksToToday(overdueTasks)} />,
      items: overdueTasks,
    },
    { id: 'today', title: dateText, items: todayTasks },
    { id: 'done', title: `Done · ${formatNumber(doneTasks.length)}`, items: doneTasks },
  ];
  const header = (
    <>
      <PageTitle title="Today" subtitle={hasOpenTasks ? describeWorkload(openTasks) : dateText} />
      <SyncBanners />
      {!hasOpenTasks && doneTasks.length > 0 && <EmptyState {...ALL_DONE_STATE} />}
    </>
  );

  return (
    <Screen header={<PlanningHeader />}>
      <DatedTaskList
        sections={sections}
        header={header}
        emptyState={NOTHING_PLANNED_STATE}
        includesDate={(dueDate) => dueDate <= calendar.today}
        defaultDueDate={calendar.today}
        placeholder="Add a task for today"
        draftKey="today"
      />
    </Screen>
  );
}
