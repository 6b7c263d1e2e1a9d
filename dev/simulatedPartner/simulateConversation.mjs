import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { getUnreadCount } from '@focus-buddy-do/functions/domain/messages';
import { getElapsedSec } from '@focus-buddy-do/functions/domain/timeSessions';

const MESSAGE_POLL_INTERVAL_MS = 1500;
const TIMER_EVENT_INTERVAL_MS = 5000;

const GREETING = "Hi! I'm a simulated partner. I'll add a task to our list and start my timer.";
const COMPLETION_REPLY = 'Nice one! On to the next.';
const TEXT_REPLIES = [
  'Sounds good. Press Start and we can work side by side.',
  'Add it to our shared list, so I can see you tick it off.',
  "Still here, still focused. You've got this.",
];

// The first task is short, so that a developer soon sees a completion.
const TASKS = [
  { title: 'Skim the lecture notes', durationSec: 30 },
  { title: 'Work through the practice questions', durationSec: 25 * 60 },
];

async function replyToMessages(partner, matchId) {
  let replyCount = 0;
  let match = await partner.readMatch(matchId);
  while (match.state === 'active') {
    if (getUnreadCount(match, partner.userId) > 0) {
      const sequenceNumber = match.lastSequenceNumber;
      const isCompletion = match.lastMessage.type === 'taskCompleted';
      const reply = isCompletion
        ? COMPLETION_REPLY
        : TEXT_REPLIES[replyCount % TEXT_REPLIES.length];
      await partner.callFunction('markConversationRead', { matchId, sequenceNumber });
      await partner.sendMessage(matchId, reply);
      replyCount += 1;
    }
    await delay(MESSAGE_POLL_INTERVAL_MS);
    match = await partner.readMatch(matchId);
  }
}

async function runTimer(partner, matchId, task, durationSec) {
  const publishSession = (session) =>
    partner.writeTimerEvent(matchId, {
      taskTitle: task.title,
      state: session.state,
      elapsedSec: getElapsedSec(session, Date.now()),
    });

  const fields = { taskId: task.id, matchId };
  const session = await partner.applyMutation('startTimeSession', randomUUID(), fields);
  while (getElapsedSec(session, Date.now()) < durationSec) {
    await publishSession(session);
    await delay(TIMER_EVENT_INTERVAL_MS);
  }
  await publishSession(
    await partner.applyMutation('updateTimeSession', session.id, { state: 'stopped' }),
  );
}

async function completeTasks(partner, match) {
  for (const { title, durationSec } of TASKS) {
    const task = await partner.createTask({ listId: match.listId, title });
    await runTimer(partner, match.id, task, durationSec);
    await partner.applyMutation('updateTask', task.id, { done: true });
  }
}

/** Chats and works on shared tasks as `partner` until the match ends. */
export async function simulateConversation(partner, matchId) {
  try {
    const match = await partner.readMatch(matchId);
    await partner.sendMessage(matchId, GREETING);
    await Promise.all([replyToMessages(partner, matchId), completeTasks(partner, match)]);
  } catch (error) {
    // Once the match has ended, the server refuses the next message or timer event.
    if ((await partner.readMatch(matchId)).state === 'active') throw error;
  }
}
