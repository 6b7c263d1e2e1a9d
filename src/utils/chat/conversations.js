import { getTopicLabel } from '@focus-buddy-do/functions/domain/matches';
import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';
import { formatClockTime, formatRelativeDate } from '../formatDates';

function getActivityTime(match) {
  return match.lastMessage?.createdAt ?? match.activatedAt;
}

/** Returns the matches that are or have been active, most recent activity first. */
export function groupConversations(matchesById) {
  const matches = Object.values(matchesById)
    .filter((match) => match.activatedAt !== null)
    .sort((first, second) => getActivityTime(second) - getActivityTime(first));
  return {
    activeMatches: matches.filter((match) => match.state === 'active'),
    endedMatches: matches.filter((match) => match.state === 'ended'),
  };
}

export function countUnreadMessages(matchesById, userId) {
  return Object.values(matchesById).reduce((sum, match) => sum + getUnreadCount(match, userId), 0);
}

/** Returns the last message as one line. */
export function getPreviewText({ lastMessage, state, topic }, userId) {
  if (!lastMessage) {
    return state === 'active' ? `Matched on ${getTopicLabel(topic)}. Say hello!` : 'No messages';
  }
  const isOwn = lastMessage.userId === userId;
  const text = lastMessage.text.replace(/\s+/g, ' ');
  if (lastMessage.type === 'taskCompleted') {
    return `${isOwn ? 'You finished' : 'Finished'} “${text}”`;
  }
  return isOwn ? `You: ${text}` : text;
}

/** Returns the time of the last activity if it is today, and otherwise its date. */
export function formatActivityTime(match, calendar) {
  const activityTime = getActivityTime(match);
  const date = getLocalDate(activityTime, calendar.timezone);
  return date < calendar.today
    ? formatRelativeDate(date, calendar)
    : formatClockTime(activityTime, calendar);
}
