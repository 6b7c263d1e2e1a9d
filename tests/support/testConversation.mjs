import { randomUUID } from 'node:crypto';
import { appendMessage } from '@focus-buddy-do/functions/domain/messages';
import { queryDocuments, readDocument, writeDocuments } from './adminDatabase.mjs';
import { createTestUser, matchUsers } from './testUsers.mjs';

/** Matches two new headless clients: `user` (Maya Okafor) and `partner`. */
export async function createTestConversation(partnerName = 'Jonas Richter') {
  const [user, partner] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: partnerName }),
  ]);
  const matchId = await matchUsers(user, partner);
  const readMatch = () => readDocument(`matches/${matchId}`);
  const { listId } = await readMatch();

  function sendMessage(sender, text) {
    return sender.callFunction('sendMessage', { messageId: randomUUID(), matchId, text });
  }

  /**
   * Writes `{sender, text, type?, createdAt?}` entries directly, so no rate limit applies. It uses
   * one commit: many overflow the emulator's buffer for a closed page's listener, which stalls it.
   */
  async function insertMessages(entries) {
    const match = await readMatch();
    const changedFields = {};
    const messageWrites = entries.map(({ sender, text, type = 'text', createdAt = Date.now() }) => {
      const fields = { id: randomUUID(), userId: sender.userId, type, text, createdAt };
      const { message, matchFields } = appendMessage({ ...match, ...changedFields }, fields);
      Object.assign(changedFields, matchFields);
      return [`messages/${message.id}`, message];
    });
    await writeDocuments([...messageWrites, [`matches/${matchId}`, changedFields]]);
  }

  /** Inserts messages from the partner whose text is "Note <sequenceNumber>". */
  async function insertNumberedMessages(messageCount) {
    const { lastSequenceNumber } = await readMatch();
    const createEntry = (_, index) => ({
      sender: partner,
      text: `Note ${lastSequenceNumber + index + 1}`,
    });
    await insertMessages(Array.from({ length: messageCount }, createEntry));
  }

  async function readMessageTexts() {
    const messages = await queryDocuments('messages', ['channelId', '==', matchId]);
    return messages
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
      .map(({ text }) => text);
  }

  return {
    user,
    partner,
    matchId,
    listId,
    readMatch,
    readMessageTexts,
    sendMessage,
    insertMessages,
    insertNumberedMessages,
  };
}
