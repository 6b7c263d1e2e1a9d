import { formatRelativeDate } from './formatDates';
import { REPEAT_LABELS } from './repeatLabels';

function getDueDateDetail({ dueDate }, calendar) {
  const detail = { key: 'dueDate', icon: 'calendar', text: formatRelativeDate(dueDate, calendar) };
  if (dueDate < calendar.today) return { ...detail, color: 'danger' };
  if (dueDate === calendar.today) return { ...detail, color: 'primary' };
  return detail;
}

function getPlanningDetails(task, { calendar, hidesDueDate }) {
  const steps = Object.values(task.steps);
  const doneStepCount = steps.filter((step) => step.done).length;
  return [
    task.dueDate && !hidesDueDate && getDueDateDetail(task, calendar),
    task.estimateMin && { key: 'estimate', icon: 'timer', text: `${task.estimateMin} min` },
    steps.length > 0 && {
      key: 'steps',
      icon: 'listChecks',
      text: `${doneStepCount}/${steps.length}`,
    },
    task.repeatRule && { key: 'repeat', icon: 'repeat', text: REPEAT_LABELS[task.repeatRule] },
  ];
}

function getMemberDetails({ createdBy, doneBy }, partner) {
  function describeAction(action, memberId) {
    return memberId === partner.id
      ? { key: action, partner, text: `${action} by ${partner.firstName}` }
      : { key: action, isOwn: true, text: `${action} by you` };
  }
  if (doneBy === createdBy) return [describeAction('Added and done', createdBy)];
  return [describeAction('Added', createdBy), doneBy && describeAction('Done', doneBy)];
}

/** Returns `{key, text}` items, each with an `icon` and `color`, a `partner`, or `isOwn`. */
export function getTaskDetails(task, { calendar, list, partner, showsList, hidesDueDate }) {
  const pendingText =
    task.done && !task.rewarded ? 'Pending · Blocks arrive after sync' : 'Pending';
  return [
    ...(partner && !showsList ? getMemberDetails(task, partner) : []),
    ...(task.done ? [] : getPlanningDetails(task, { calendar, hidesDueDate })),
    showsList &&
      list && { key: 'list', icon: list.isShared ? 'users' : 'listTodo', text: list.name },
    task.isPending && { key: 'pending', icon: 'cloudUpload', text: pendingText },
  ].filter(Boolean);
}
