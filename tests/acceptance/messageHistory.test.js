import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../src/ui/Text';
import { openConversation, startAppInConversation } from '../support/conversationActions';
import { findButton, findHeading } from '../support/screenQueries';
import { createTestConversation } from '../support/testConversation.mjs';
import { startSignedInApp } from '../support/testDevice';
import { enterText, openTab, pressButton } from '../support/userActions';

jest.mock('../../src/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../src/ui/Text').Text),
}));

let conversation;

beforeEach(async () => {
  conversation = await createTestConversation();
});

const sendPartnerMessage = (text) => conversation.sendMessage(conversation.partner, text);
const findPartnerMessage = (text, options) => screen.findByLabelText(`Jonas: ${text}`, options);

/** Returns an array that collects the messages that the device's listeners read from now on. */
function recordMessageReads({ services: { backend } }) {
  const readMessages = [];
  const { subscribeToQuery } = backend;
  backend.subscribeToQuery = (query, onChange, onError) => {
    function recordSnapshot(snapshot) {
      if (query.path === 'messages') readMessages.push(...snapshot.changedDocuments);
      onChange(snapshot);
    }
    return subscribeToQuery(query, recordSnapshot, onError);
  };
  return readMessages;
}

describe('with 60 messages', () => {
  beforeEach(() => conversation.insertNumberedMessages(60));

  it('opens on 50 reads', async () => {
    const readMessages = recordMessageReads(await startSignedInApp(conversation.user));

    await openConversation();

    await findPartnerMessage('Note 60');
    expect(readMessages).toHaveLength(50);
  });

  it('reads only new messages when it is opened again', async () => {
    const device = await startAppInConversation(conversation);
    await findPartnerMessage('Note 60');
    await pressButton('Back');
    await sendPartnerMessage('Still there?');
    const readMessages = recordMessageReads(device);

    await openConversation();

    await findPartnerMessage('Still there?');
    expect(readMessages).toHaveLength(1);
  });
});

describe('while offline', () => {
  beforeEach(() => sendPartnerMessage('Morning!'));

  it('displays recently seen messages after a restart', async () => {
    const device = await startAppInConversation(conversation);
    await findPartnerMessage('Morning!');
    device.setOnline(false);

    await device.restartApp();
    await openConversation();

    expect(await findPartnerMessage('Morning!')).toBeOnTheScreen();
  });

  it('displays an error for unseen messages until the connection returns', async () => {
    const device = await startSignedInApp(conversation.user);
    await openTab('Chat');
    await findButton(/^Jonas Richter/);
    device.setOnline(false);
    await openConversation();
    await findHeading("Couldn't load messages");

    device.setOnline(true);

    expect(await findPartnerMessage('Morning!')).toBeOnTheScreen();
  });
});

describe('the read position', () => {
  let device;
  let callFunction;

  beforeEach(async () => {
    await sendPartnerMessage('Morning!');
    device = await startAppInConversation(conversation);
    await waitForReadPosition(1);
    callFunction = jest.spyOn(device.services.backend, 'callFunction');
  });

  function waitForReadPosition(sequenceNumber) {
    return waitFor(async () => {
      const { readSequenceNumbers } = await conversation.readMatch();
      expect(readSequenceNumbers[conversation.user.userId]).toBe(sequenceNumber);
    });
  }

  async function receiveUnreadMessage() {
    await sendPartnerMessage('Still there?');
    await findPartnerMessage('Still there?', { includeHiddenElements: true });
    await screen.findAllByLabelText(/1 unread/, { includeHiddenElements: true });
    expect(callFunction).not.toHaveBeenCalled();
  }

  it('advances only once the app is in the foreground', async () => {
    device.setAppState('background');
    await receiveUnreadMessage();

    device.setAppState('active');

    await waitForReadPosition(2);
  });

  it('advances only once the screen is focused', async () => {
    await pressButton('Shared list');
    await receiveUnreadMessage();

    await pressButton('Back');

    await waitForReadPosition(2);
  });

  it('is reported again after a failed request', async () => {
    callFunction.mockRejectedValueOnce(new Error('timeout'));

    await sendPartnerMessage('Still there?');

    await waitForReadPosition(2);
  });
});

describe('an unchanged message row', () => {
  const getRenderCount = () =>
    Text.mock.calls.filter(([props]) => props['aria-label'] === 'You: Morning!').length;

  beforeEach(async () => {
    await conversation.sendMessage(conversation.user, 'Morning!');
    Text.mockClear();
    await startAppInConversation(conversation);
    await screen.findByLabelText('You: Morning!');
  });

  it('is not re-rendered by a keystroke', async () => {
    await enterText('Message Jonas', 'H');

    expect(getRenderCount()).toBe(1);
  });

  it('is not re-rendered by a timer tick', async () => {
    const { user, matchId, listId } = conversation;
    const task = await user.createTask({ listId, title: 'Fix the login form' });

    await user.applyMutation('startTimeSession', randomUUID(), { taskId: task.id, matchId });

    await screen.findByRole('timer', { name: /00:(0[2-9]|[1-5]\d)/ });
    expect(getRenderCount()).toBe(1);
  });

  it('is not re-rendered by a new message', async () => {
    await sendPartnerMessage('Hello');

    await findPartnerMessage('Hello');
    expect(getRenderCount()).toBe(1);
  });
});
