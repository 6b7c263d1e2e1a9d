import { reportMatch } from '../../../functions/handlers/safety/reportMatch';
import { catchErrorCode } from '../../support/catchErrorCode';
import { sendText, createConversation, storeRateLimitUsage } from '../../support/matchFixtures';
import { INITIAL_TIME_MS, setUpTestServer } from '../../support/testServer';

const server = setUpTestServer();

let user, partner, matchId, readMatch;

beforeEach(async () => {
  ({ user, partner, matchId, readMatch } = await createConversation(server));
});

function submitReport(reason = 'Spam') {
  return reportMatch(user, { matchId, reason });
}

it('stores an open report with its evidence', async () => {
  const { message } = await sendText(partner, matchId, 'Buy now');

  await submitReport();

  expect(await server.readCollection('reports')).toEqual([
    {
      id: expect.any(String),
      reporterId: user.userId,
      reportedId: partner.userId,
      reportedDisplayName: 'Jonas',
      matchId,
      reason: 'Spam',
      messages: [message],
      status: 'open',
      createdAt: INITIAL_TIME_MS,
      closedAt: null,
    },
  ]);
});

it('copies the last 50 messages of the conversation, oldest first', async () => {
  const messageCollection = server.db.collection('messages');
  const batch = server.db.batch();
  for (let sequenceNumber = 1; sequenceNumber <= 52; sequenceNumber += 1) {
    batch.set(messageCollection.doc(), { channelId: matchId, sequenceNumber });
  }
  await batch.set(messageCollection.doc(), { channelId: 'other', sequenceNumber: 99 }).commit();

  await submitReport();

  const [{ messages }] = await server.readCollection('reports');
  expect(messages).toHaveLength(50);
  expect([messages[0].sequenceNumber, messages[49].sequenceNumber]).toEqual([3, 52]);
});

it('does not change the match that the partner reads', async () => {
  const matchBefore = await readMatch();

  await submitReport();

  expect(await readMatch()).toEqual(matchBefore);
});

it.each([
  [0, 'invalidPayload'],
  [500, null],
  [501, 'invalidPayload'],
])('with a reason of %i characters, has the errorCode %s', async (length, expectedErrorCode) => {
  expect(await catchErrorCode(submitReport('a'.repeat(length)))).toBe(expectedErrorCode);
});

it('refuses the 11th report of an hour', async () => {
  await storeRateLimitUsage(user, 'reportMatch', 9);
  await submitReport();

  expect(await catchErrorCode(submitReport())).toBe('rateLimited');
});
