import { hasOlderMessages, mergeMessages } from './loadedMessages';

const createMessages = (sequenceNumbers) =>
  sequenceNumbers.map((sequenceNumber) => ({ id: `m${sequenceNumber}`, sequenceNumber }));

describe('mergeMessages', () => {
  it.each([
    { title: 'sorts the first page', loaded: [], incoming: [3, 2, 1], expected: [1, 2, 3] },
    { title: 'appends a new message', loaded: [4, 5], incoming: [6], expected: [4, 5, 6] },
    { title: 'prepends an older page', loaded: [5], incoming: [4, 3], expected: [3, 4, 5] },
    { title: 'ignores a repeated message', loaded: [1, 2], incoming: [3, 2], expected: [1, 2, 3] },
    { title: 'drops the messages before a gap', loaded: [1], incoming: [9, 8], expected: [8, 9] },
    { title: 'ignores a page from before a gap', loaded: [8], incoming: [2, 1], expected: [8] },
    { title: 'accepts empty arrays', loaded: [], incoming: [], expected: [] },
  ])('$title', ({ loaded, incoming, expected }) => {
    const messages = mergeMessages(createMessages(loaded), createMessages(incoming));

    expect(messages.map(({ sequenceNumber }) => sequenceNumber)).toEqual(expected);
  });

  it('keeps the identity of a loaded message', () => {
    const loadedMessages = createMessages([1]);

    expect(mergeMessages(loadedMessages, createMessages([2, 1]))[0]).toBe(loadedMessages[0]);
  });
});

describe('hasOlderMessages', () => {
  it.each([
    { loaded: [], expected: false },
    { loaded: [1, 2], expected: false },
    { loaded: [2, 3], expected: true },
  ])('is $expected for sequence numbers $loaded', ({ loaded, expected }) => {
    expect(hasOlderMessages(createMessages(loaded))).toBe(expected);
  });
});
