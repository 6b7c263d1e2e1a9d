import { randomUUID } from 'node:crypto';
import { deriveCopyId } from '@focus-buddy-do/functions/domain/ids';
import { markConversationRead } from '../../functions/handlers/chat/markConversationRead.js';
import { sendMessage } from '../../functions/handlers/chat/sendMessage.js';
import { acceptInvite } from '../../functions/handlers/invites/acceptInvite.js';
import { createInvite } from '../../functions/handlers/invites/createInvite.js';
import { blockUser } from '../../functions/handlers/safety/blockUser.js';
import { endMatch } from '../../functions/handlers/safety/endMatch.js';
import { getServerContext } from '../../functions/runtime.js';
import {
  AIKO_CONVERSATION,
  JONAS_CONVERSATION,
  RICK_CONVERSATION,
  TOM_CONVERSATION,
} from './sampleConversations.mjs';
import { createSeedUser } from './seedUser.mjs';

async function readMatch(matchId) {
  return (await getServerContext().db.doc(`matches/${matchId}`).get()).data();
}

function runStep(member, { text, newTask, completedTitle }, { match, taskIdsByTitle }) {
  if (text) {
    return member.callHandler(sendMessage, { messageId: randomUUID(), matchId: match.id, text });
  }
  if (newTask) {
    const targetId = randomUUID();
    const fields = { ...newTask, listId: match.listId };
    taskIdsByTitle.set(newTask.title, targetId);
    return member.applyEdits([{ type: 'createTask', targetId, fields }]);
  }
  const targetId = taskIdsByTitle.get(completedTitle);
  return member.applyEdits([{ type: 'updateTask', targetId, fields: { done: true } }]);
}

/** Matches `user` with `partner`, runs the steps of each day and returns the match. */
async function seedConversation(user, partner, { topic, days, unreadCount = 0 }) {
  user.setTime(days[0]);
  partner.setTime(days[0]);
  const { inviteCode } = await user.callHandler(createInvite, { topic });
  const { matchId } = await partner.callHandler(acceptInvite, { inviteCode });
  const match = await readMatch(matchId);
  const taskIdsByTitle = new Map();

  for (const day of days) {
    for (const step of day.steps) {
      const member = step.member === 'user' ? user : partner;
      member.setTime(day);
      member.advanceMinutes(step.minutes);
      await runStep(member, step, { match, taskIdsByTitle });
    }
  }

  const sequenceNumber = (await readMatch(matchId)).lastSequenceNumber;
  await partner.callHandler(markConversationRead, { matchId, sequenceNumber });
  await user.callHandler(markConversationRead, {
    matchId,
    sequenceNumber: sequenceNumber - unreadCount,
  });
  return match;
}

/** Ends `match` with `closingHandler` and deletes the user's empty copy of its list. */
async function closeConversation(user, match, closingHandler) {
  user.advanceMinutes(10);
  await user.callHandler(closingHandler, { matchId: match.id });
  const targetId = deriveCopyId(match.listId, user.userId);
  await user.applyEdits([{ type: 'deleteList', targetId }]);
}

/** Gives Maya two active conversations, an ended one and a blocked user. */
export async function seedConversations({ maya, jonas }) {
  const [aiko, tom, rick] = await Promise.all([
    createSeedUser({ sub: 'dev-aiko', name: 'Aiko Kaneko' }, ['study', 'fitness']),
    createSeedUser({ sub: 'dev-tom', name: 'Tom Sandberg' }, ['writing']),
    createSeedUser({ sub: 'dev-rick', name: 'Rick Doyle' }, ['work']),
  ]);
  await closeConversation(maya, await seedConversation(maya, rick, RICK_CONVERSATION), blockUser);
  await closeConversation(maya, await seedConversation(maya, tom, TOM_CONVERSATION), endMatch);
  await seedConversation(maya, aiko, AIKO_CONVERSATION);
  await seedConversation(maya, jonas, JONAS_CONVERSATION);
}
