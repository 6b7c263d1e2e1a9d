/**
 * Returns the union of both arrays, oldest first. Sequence numbers are consecutive, so a missing one
 * is a gap: the messages before it are dropped, and paging loads them again in order.
 * Messages never change, so a loaded one keeps its identity and its row is not re-rendered.
 */
export function mergeMessages(loadedMessages, incomingMessages) {
  const loadedIds = new Set(loadedMessages.map(({ id }) => id));
  const messages = loadedMessages
    .concat(incomingMessages.filter(({ id }) => !loadedIds.has(id)))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  const startIndex = messages.findLastIndex(
    ({ sequenceNumber }, index) => messages[index - 1]?.sequenceNumber !== sequenceNumber - 1,
  );
  return messages.slice(startIndex);
}

export function hasOlderMessages(loadedMessages) {
  return loadedMessages[0]?.sequenceNumber > 1;
}

export function getLastSequenceNumber(loadedMessages) {
  return loadedMessages.at(-1)?.sequenceNumber ?? 0;
}
