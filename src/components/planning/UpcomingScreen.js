import { addCalendarDays } from '@focus-buddy-do/functions/domain/calendarDates';
import { useCalendar } from '../../hooks/useCalendar';
import { useDatedTaskCounts, useUpcomingGroups } from '../../hooks/useDatedTasks';
import { PageTitle } from '../../ui/PageTitle';
import { Screen } from '../../ui/Screen';
import { formatLongDate } from '../../utils/formatDates';
import { formatCount } from '../../utils/formatNumbers';
import { SyncBanners } from '../sync/SyncBanners';
import { DatedTaskList } from './DatedTaskList';
import { PlanningHeader } from './PlanningHeader';

const EMPTY_STATE = {
  title: 'Nothing coming up',
  message: 'Give a task a due date after today and it lines up here, day by day.',
};

// As a component, it formats only the dates whose section headers are on screen.
function DateTitle({ date }) {
  const calendar = useCalendar();
  const dateText = formatLongDate(date, calendar);
  return date === addCalendarDays(calendar.today, 1) ? `Tomorrow · ${dateText}` : dateText;
}

export function UpcomingScreen() {
  const { today } = useCalendar();
  const { upcomingCount } = useDatedTaskCounts();
  const sections = useUpcomingGroups().map(({ dueDate, tasks }) => ({
    id: dueDate,
    title: <DateTitle date={dueDate} />,
    items: tasks,
  }));
  const header = (
    <>
      <PageTitle
        title="Upcoming"
        subtitle={upcomingCount > 0 ? formatCount(upcomingCount, 'task') : 'From tomorrow on'}
      />
      <SyncBanners />
    </>
  );

  return (
    <Screen header={<PlanningHeader />}>
      <DatedTaskList
        sections={sections}
        header={header}
        emptyState={EMPTY_STATE}
        includesDate={(dueDate) => dueDate > today}
        defaultDueDate={addCalendarDays(today, 1)}
        placeholder="Add a task for tomorrow"
        draftKey="upcoming"
      />
    </Screen>
  );
}
