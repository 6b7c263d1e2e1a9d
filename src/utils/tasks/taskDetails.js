import { formatRelativeDate } from '../formatDates';
import { REPEAT_LABELS } from './repeatLabels';
import { TIMER_STATE_LABELS } from '../timer/timerText';

function getDueDateDetail({ dueDate }, calendar) {
  const detail = { key: 'dueDate', icon: 'calendar', text: formatRelativeDate(dueDate, calendar) };
  if (dueDate < calendar.today) return { ...detail, color: 'danger' };
  if (dueDate === calendar.today) return { ...detail, color: 'primary' };
  return detail;
}

/** Returns the items for the due date, estimate, steps and repeat rule. */
export function getPlanningDetails(task, { calendar, hidesDueDate, hidesEstimate }) {
  const steps = Object.values(task.steps);
  const doneStepCount = steps.filter((step) => step.done).length;
  return [
    task.dueDate && !hidesDueDate && getDueDateDetail(task, calendar),
    task.estimateMin &&
      !hidesEstimate && { key: 'estimate', icon: 'timer', text: `${task.estimateMin} min` },
    steps.length > 0 && {
      key: 'steps',
      icon: 'listChecks',
      text: `${doneStepCount}/${steps.length}`,
    },
    task.repeatRule && { key: 'repeat', icon: 'repeat', text: REPEAT_LABELS[task.repeatRule] },
  ].filter(Boolean);
}

function getTimerDetails({ estimateMin }, { session, partner, partnerTimer }) {
  function describeTimer(timer, subject) {
    const isRunning = timer.state === 'running';
    return {
      icon: isRunning ? 'timer' : 'pause',
      color: isRunning ? 'primary' : 'textMuted',
      text: `${subject} ${TIMER_STATE_LABELS[timer.state]}`,
    };
  }
  return [
    session && {
      ...describeTimer(session, 'You are'),
      key: 'timer',
      liveTime: { timer: session, estimateMin },
    },
    partner &&
      partnerTimer && {
        ...describeTimer(partnerTimer, `${partner.firstName} is`),
        key: 'partnerTimer',
        partner,
        liveTime: { timer: partnerTimer },
      },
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

/**
 * Returns `{key, text}` items, each with an `icon` and `color`, a `partner`, or `isOwn`. An item
 * with `liveTime` displays that timer, and its `text` is for screen readers.
 */
export function getTaskDetails(task, options) {
  const { calendar, list, partner, session, showsList, hidesDueDate } = options;
  const hidesEstimate = Boolean(session);
  const pendingText =
    task.done && !task.rewarded ? 'Pending · Blocks arrive after sync' : 'Pending';
  return [
    ...(partner && !showsList ? getMemberDetails(task, partner) : []),
    ...getTimerDetails(task, options),
    ...(task.done ? [] : getPlanningDetails(task, { calendar, hidesDueDate, hidesEstimate })),
    showsList &&
      list && { key: 'list', icon: list.isShared ? 'users' : 'listTodo', text: list.name },
    task.isPending && { key: 'pending', icon: 'cloudUpload', text: pendingText },
  ].filter(Boolean);
}
