import { buildMessageRows, findFirstUnreadId } from './messageRows';

/** `time` is in the runtime's timezone. Ids are m1, m2 and so on. */
function createMessages(...fieldsOfMessages) {
  return fieldsOfMessages.map(({ time = '2027-01-12T09:00', ...fields }, index) => ({
    id: `m${index + 1}`,
    sequenceNumber: index + 1,
    userId: 'jonas',
    type: 'text',
    createdAt: new Date(time).getTime(),
    ...fields,
  }));
}

describe('buildMessageRows', () => {
  const getRowNames = (rows) => rows.map((row) => row.date ?? row.id);
  const getGroupEndIds = (rows) => rows.filter((row) => row.isLastInGroup).map((row) => row.id);

  it('starts each local date with a separator', () => {
    const messages = createMessages({}, { time: '2027-01-12T23:59' }, { time: '2027-01-13T00:00' });

    const rows = buildMessageRows(messages);

    expect(getRowNames(rows)).toEqual(['2027-01-12', 'm1', 'm2', '2027-01-13', 'm3']);
  });

  it('omits the first separator while older messages exist', () => {
    const rows = buildMessageRows(createMessages({ sequenceNumber: 51 }));

    expect(getRowNames(rows)).toEqual(['m1']);
  });

  it('adds a separator before an unsent first message', () => {
    const rows = buildMessageRows(createMessages({ sequenceNumber: undefined, status: 'sending' }));

    expect(getRowNames(rows)).toEqual(['2027-01-12', 'm1']);
  });

  it('adds no separator for a failed message from an earlier date', () => {
    const messages = createMessages({}, { time: '2027-01-11T09:00', status: 'failed' });

    expect(getRowNames(buildMessageRows(messages))).toEqual(['2027-01-12', 'm1', 'm2']);
  });

  it('inserts the unread separator before firstUnreadId', () => {
    const rows = buildMessageRows(createMessages({}, {}), 'm2');

    expect(getRowNames(rows)).toEqual(['2027-01-12', 'm1', 'unread', 'm2']);
  });

  it('groups messages of one sender that are up to 5 minutes apart', () => {
    const messages = createMessages({}, { time: '2027-01-12T09:05' }, { time: '2027-01-12T09:10' });

    expect(buildMessageRows(messages).slice(1)).toMatchObject([
      { isFirstInGroup: true, isLastInGroup: false },
      { isFirstInGroup: false, isLastInGroup: false },
      { isFirstInGroup: false, isLastInGroup: true },
    ]);
  });

  it.each([
    ['another sender', { userId: 'maya' }],
    ['an interval above 5 minutes', { time: '2027-01-12T09:05:01' }],
    ['a completed task', { type: 'taskCompleted' }],
    ['a failed message', { status: 'failed' }],
  ])('ends a group before %s', (title, fields) => {
    expect(getGroupEndIds(buildMessageRows(createMessages({}, fields)))).toEqual(['m1', 'm2']);
  });

  it('ends a group at midnight', () => {
    const messages = createMessages({ time: '2027-01-12T23:59' }, { time: '2027-01-13T00:00' });

    expect(getGroupEndIds(buildMessageRows(messages))).toEqual(['m1', 'm2']);
  });
});

describe('findFirstUnreadId', () => {
  const messages = createMessages({}, {}, { userId: 'maya' }, {});

  it.each([
    { title: "counts only the partner's messages", last: 4, read: 2, expected: 'm2' },
    { title: 'ignores messages newer than the match', last: 2, read: 1, expected: 'm2' },
    { title: 'finds nothing when all are read', last: 4, read: 4, expected: undefined },
    { title: 'finds nothing until the newest is loaded', last: 5, read: 4, expected: undefined },
  ])('$title', ({ last, read, expected }) => {
    const match = { lastSequenceNumber: last, readSequenceNumbers: { maya: read } };

    expect(findFirstUnreadId(messages, match, 'maya')).toBe(expected);
  });

  it('finds nothing while the first unread message is on an older page', () => {
    const match = { lastSequenceNumber: 4, readSequenceNumbers: { maya: 1 } };

    expect(findFirstUnreadId(messages.slice(1), match, 'maya')).toBeUndefined();
  });
});
