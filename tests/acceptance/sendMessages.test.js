import { screen, waitFor } from '@testing-library/react-native';
import { writeDocument } from '../support/adminDatabase.mjs';
import { deferCalls, dropNextResponse } from '../support/callInterception';
import {
  openConversation,
  startAppInConversation,
  submitMessage,
} from '../support/conversationActions';
import { createTestConversation } from '../support/testConversation.mjs';
import { setServiceReachable } from '../support/testNetwork';
import { enterText, pressButton } from '../support/userActions';

let conversation;
let device;

beforeEach(async () => {
  conversation = await createTestConversation();
  device = await startAppInConversation(conversation);
});

function waitForServerTexts(texts) {
  return waitFor(async () => expect(await conversation.readMessageTexts()).toEqual(texts));
}

it('sends a starter from the first-message prompt', async () => {
  await pressButton("Send “What's your plan?”");

  await waitForServerTexts(["What's your plan?"]);
});

it('displays a message as sending before the server responds', async () => {
  deferCalls(device, 'sendMessage');

  await submitMessage('Morning!');

  expect(await screen.findByLabelText('You: Morning!')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message Jonas')).toHaveDisplayValue('');
});

it('resumes sending in order after a restart', async () => {
  deferCalls(device, 'sendMessage');
  await submitMessage('First');
  await submitMessage('Second');

  await device.restartApp();

  await waitForServerTexts(['First', 'Second']);
});

it('displays a message once when its response is lost', async () => {
  dropNextResponse(device);

  await submitMessage('Morning!');

  await screen.findByText(/^\d\d:\d\d$/);
  expect(screen.getAllByLabelText('You: Morning!')).toHaveLength(1);
  expect(screen.queryByText('Not sent')).toBeNull();
});

it('keeps a draft after a restart', async () => {
  await enterText('Message Jonas', 'Half a thought');

  await device.restartApp();
  await openConversation();

  expect(screen.getByLabelText('Message Jonas')).toHaveDisplayValue('Half a thought');
});

it('sends a message of 2,000 code points', async () => {
  await submitMessage('📚'.repeat(2000));

  await waitForServerTexts(['📚'.repeat(2000)]);
});

it('refuses a message of 2,001 characters without clearing it', async () => {
  await submitMessage('a'.repeat(2001));

  expect(screen.getByText('A message can have up to 2,000 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message Jonas')).toHaveDisplayValue('a'.repeat(2001));
});

it('explains the rate limit', async () => {
  const rateLimitPath = `users/${conversation.user.userId}/rateLimits/sendMessage`;
  await writeDocument(rateLimitPath, { requestTimes: Array(30).fill(Date.now()) });

  await submitMessage('One more');

  expect(await screen.findByText(/You can send up to 30 messages a minute/)).toBeOnTheScreen();
});

it('disables sending while offline', async () => {
  await enterText('Message Jonas', 'Morning!');

  device.setOnline(false);

  await screen.findByText("You're offline");
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('with a failed message', () => {
  beforeEach(async () => {
    setServiceReachable('functions', false);
    await submitMessage('First');
    await screen.findByText('Not sent');
    setServiceReachable('functions', true);
  });

  it('sends it on Retry after a restart', async () => {
    await device.restartApp();
    await openConversation();

    await pressButton('Retry');

    await waitForServerTexts(['First']);
  });

  it('sends it before the next message', async () => {
    await submitMessage('Second');

    await waitForServerTexts(['First', 'Second']);
  });

  it('never sends it after Remove', async () => {
    await pressButton('Remove');
    await submitMessage('Second');

    await waitForServerTexts(['Second']);
  });
});
