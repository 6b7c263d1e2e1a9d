import { callEmulatedFunction } from '../../dev/headlessClient.mjs';
import * as cloudFunctions from '../../functions/index';
import { createTestUser } from '../support/testUsers.mjs';

const UUID = '0f8fad5b-d9cb-469f-a165-70867728950e';

// A well-formed payload for each callable. Each test invalidates it in one way.
const PAYLOADS = {
  acceptInvite: { inviteCode: 'ABCD2345' },
  applyMutations: {
    userId: 'user',
    deviceId: UUID,
    sentAt: 1,
    mutations: [{ id: UUID, type: 'deleteTask', targetId: UUID, fields: {}, updatedAt: 1 }],
  },
  assignWallSlot: { buildId: UUID, slotIndex: 0 },
  blockUser: { matchId: 'match' },
  cancelSearch: {},
  clearWallSlot: { slotIndex: 0 },
  createInvite: { topic: 'coding' },
  createProfile: {
    displayName: 'Maya',
    timezone: 'UTC',
    topics: ['study'],
    avatarUrl: 'data:image/png;base64,QXZhdGFy',
  },
  deleteAccount: { confirmation: 'DELETE' },
  endMatch: { matchId: 'match' },
  getServerTime: {},
  markConversationRead: { matchId: 'match', sequenceNumber: 1 },
  placeTile: { buildId: UUID, tileIndex: 0 },
  pollSearch: {},
  reportMatch: { matchId: 'match', reason: 'Spam' },
  respondToMatch: { matchId: 'match', accepted: true },
  sendMessage: { messageId: UUID, matchId: 'match', text: 'Hello' },
  startBuild: { buildId: UUID, posterId: 'koi-pond' },
  startSearch: { topic: 'coding' },
};

let user;

beforeAll(async () => {
  user = await createTestUser();
});

it('has a payload for every callable', () => {
  const callableNames = Object.entries(cloudFunctions)
    .filter(([, cloudFunction]) => cloudFunction.__endpoint.callableTrigger)
    .map(([name]) => name);

  expect(Object.keys(PAYLOADS)).toEqual(callableNames.sort());
});

describe.each(Object.entries(PAYLOADS))('%s', (name, payload) => {
  function expectInvalidArgument(invalidPayload, expectedText) {
    return expect(user.callFunction(name, invalidPayload)).rejects.toMatchObject({
      status: 'INVALID_ARGUMENT',
      message: expect.stringContaining(expectedText),
    });
  }

  it('refuses a signed-out caller', () =>
    expect(callEmulatedFunction(name, payload)).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
    }));

  it('refuses a payload that is not an object', () => expectInvalidArgument([], 'Invalid payload'));

  it('refuses an unknown key', () =>
    expectInvalidArgument({ ...payload, blocksBalance: 99 }, 'unknown keys: blocksBalance'));

  it('refuses an oversized payload', () =>
    expectInvalidArgument(
      { ...payload, padding: 'x'.repeat(2_000_000) },
      'payload must be at most 2000000 bytes',
    ));

  for (const [parameter, value] of Object.entries(payload)) {
    const wrongValue = typeof value === 'string' ? 12345 : JSON.stringify(value);

    it(`refuses a ${typeof wrongValue} as ${parameter}`, () =>
      expectInvalidArgument({ ...payload, [parameter]: wrongValue }, `Invalid ${parameter}:`));
  }
});
