import { appendMessage } from '../../domain/messages.js';
import { createNextOccurrence, needsNextOccurrence } from '../../domain/repeats.js';
import { getEffectiveDate, readDailyStats, updateDailyStats } from './dailyStats.js';
import { creditReward, debitReward } from './rewards.js';
import { recordStreakDate } from './streaks.js';
import { countDueTasks, isListFull } from './taskCounts.js';

/** Returns the `nextOccurrenceId` of `task`, which stays null while its shared list is full. */
async function addNextOccurrence(batch, task, { list, completionDate }) {
  if (!needsNextOccurrence(task) || (await isListFull(batch, list))) return task.nextOccurrenceId;

  const nextOccurrence = createNextOccurrence(task, { completionDate, createdAt: task.doneAt });
  if (!(await batch.documents.read('tasks', nextOccurrence.id))) {
    batch.documents.write('tasks', nextOccurrence);
  }
  return nextOccurrence.id;
}

// One id per task and member, so that reopening and completing again adds no message.
function getCompletionMessageId(task, userId) {
  return `${task.id}_${userId}`;
}

async function addCompletionMessage({ documents, userId, nowMs }, task, matchId) {
  const id = getCompletionMessageId(task, userId);
  const match = await documents.read('matches', matchId);
  if (match.state !== 'active' || (await documents.read('messages', id))) return;

  const { message, matchFields } = appendMessage(match, {
    id,
    userId,
    type: 'taskCompleted',
    text: task.title,
    createdAt: nowMs,
  });
  documents.write('messages', message);
  documents.write('matches', { ...match, ...matchFields });
}

/** Records the effects of the caller's completion of `task` at `task.doneAt`. Returns task fields. */
export async function completeTask(batch, task, list) {
  const { documents, userId, nowMs } = batch;
  const user = await documents.read('users', userId);
  const doneDate = getEffectiveDate(user, task.doneAt, nowMs);

  // The same mutation can change `dueDate`, which the count must include.
  documents.write('tasks', task);
  const messagePaths = [
    `matches/${list.matchId}`,
    `messages/${getCompletionMessageId(task, userId)}`,
  ];
  const [dueCount, { doneCount }] = await Promise.all([
    countDueTasks(batch, doneDate),
    readDailyStats(documents, user, doneDate),
    list.isShared && documents.preload(messagePaths),
  ]);
  await updateDailyStats(documents, user, doneDate, () => ({
    doneCount: doneCount + 1,
    dueCount,
    dailyGoal: user.dailyGoal,
  }));
  await recordStreakDate(batch, doneDate);
  const rewardFields = await creditReward(batch, task, doneDate);
  const nextOccurrenceId = await addNextOccurrence(batch, task, { list, completionDate: doneDate });
  if (list.isShared) await addCompletionMessage(batch, task, list.matchId);
  return { ...rewardFields, doneDate, nextOccurrenceId };
}

/** Returns undefined for a deleted user, and for the former partner that a private copy names. */
async function findActiveMember({ documents }, task, userId) {
  if (!task.memberIds.includes(userId)) return undefined;
  const user = await documents.read('users', userId);
  return user?.deletedAt ? undefined : user;
}

/** Reverses the effects of the completion of `task`, except the streak. Returns task fields. */
export async function reopenTask(batch, task, editedAt) {
  const completer = await findActiveMember(batch, task, task.doneBy);
  // A task that was imported as done has no `doneDate`.
  if (completer && task.doneDate) {
    await updateDailyStats(batch.documents, completer, task.doneDate, ({ doneCount }) => ({
      doneCount: doneCount - 1,
    }));
  }

  const earner = await findActiveMember(batch, task, task.rewardedUserId);
  const isRewardDate =
    earner && getEffectiveDate(earner, editedAt, batch.nowMs) === task.rewardDate;
  const rewardFields = isRewardDate ? await debitReward(batch, task, earner) : {};
  return { ...rewardFields, doneDate: null };
}
