import { getMessage, signInToConversation } from '../../browser/conversationPage.mjs';
import { createTestConversation } from '../../support/testConversation.mjs';

const getPastTime = (minuteCount) => Date.now() - minuteCount * 60_000;

/** Opens a conversation without messages or tasks. */
export async function openNewConversation(page, partnerName) {
  const conversation = await createTestConversation(partnerName);
  await signInToConversation(page, conversation.user, conversation.partner);
  return conversation;
}

export async function openSampleConversation(page) {
  const conversation = await createTestConversation('Jonas R.');
  const { user, partner, matchId, listId } = conversation;
  await conversation.insertMessages([
    { sender: user, text: 'Same time tomorrow?', createdAt: getPastTime(1440) },
    { sender: partner, text: "Morning! What's on your plate?", createdAt: getPastTime(22) },
    {
      sender: user,
      text: "The login form. I've been putting it off all week",
      createdAt: getPastTime(21),
    },
    { sender: user, text: '40 minutes, no phone?', createdAt: getPastTime(20) },
    { sender: partner, text: 'Deal. Check in at half past?', createdAt: getPastTime(19) },
  ]);
  await partner.createTask({ listId, title: 'Write API tests', important: true });
  await user.createTask({ listId, title: 'Fix the login form' });
  const task = await user.createTask({ listId, title: 'Set up the repo' });
  await partner.applyMutation('updateTask', task.id, { done: true });
  await conversation.sendMessage(user, 'Nice one!');
  await user.callFunction('markConversationRead', { matchId, sequenceNumber: 7 });
  await signInToConversation(page, user, partner);
  await getMessage(page, 'Nice one!').waitFor();
  return conversation;
}
