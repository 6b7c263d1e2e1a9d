import { formatActivityTime, getPreviewText, groupConversations } from './conversations';

function createMatch(fields) {
  return { state: 'active', topic: 'coding', activatedAt: 1000, lastMessage: null, ...fields };
}

describe('groupConversations', () => {
  it('omits matches that never became active', () => {
    const matchesById = {
      offered: createMatch({ state: 'pending', activatedAt: null }),
      skipped: createMatch({ state: 'ended', activatedAt: null }),
    };

    expect(groupConversations(matchesById)).toEqual({ activeMatches: [], endedMatches: [] });
  });

  it('orders by the last message, or by activation without one', () => {
    const { activeMatches } = groupConversations({
      oldest: createMatch({ id: 'oldest', lastMessage: { createdAt: 2000 } }),
      newest: createMatch({ id: 'newest', lastMessage: { createdAt: 4000 } }),
      middle: createMatch({ id: 'middle', activatedAt: 3000 }),
    });

    expect(activeMatches.map(({ id }) => id)).toEqual(['newest', 'middle', 'oldest']);
  });
});

it.each([
  [null, 'Matched on Coding. Say hello!'],
  [{ userId: 'jonas', type: 'text', text: 'One\n\ntwo' }, 'One two'],
  [{ userId: 'maya', type: 'text', text: 'Hi' }, 'You: Hi'],
  [{ userId: 'jonas', type: 'taskCompleted', text: 'Read' }, 'Finished “Read”'],
  [{ userId: 'maya', type: 'taskCompleted', text: 'Read' }, 'You finished “Read”'],
])('getPreviewText describes %j as %j', (lastMessage, expectedText) => {
  expect(getPreviewText(createMatch({ lastMessage }), 'maya')).toBe(expectedText);
});

it.each([
  ['2027-01-12T09:22', '09:22'],
  ['2027-01-11T23:59', 'Yesterday'],
  ['2027-01-03T12:00', '3 Jan'],
])('formatActivityTime formats %s as %j', (localTime, expectedText) => {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const calendar = { today: '2027-01-12', timezone, isDayBeforeMonth: true, uses24HourClock: true };
  const match = createMatch({ activatedAt: Date.parse(localTime) });

  expect(formatActivityTime(match, calendar)).toBe(expectedText);
});
