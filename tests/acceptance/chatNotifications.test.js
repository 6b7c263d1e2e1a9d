import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { waitForStorageWith } from '../support/deviceQueries';
import { createTestConversation } from '../support/testConversation.mjs';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { openTab, pressControl } from '../support/userActions';

let conversation;
let device;
let presentedBodies;

beforeEach(async () => {
  conversation = await createTestConversation();
  device = createTestDevice(conversation.user.googleAccount);
  presentedBodies = [];
  device.push.permission = 'granted';
  device.push.onMessage(({ body }) => presentedBodies.push(body));
  await startSignedInApp(conversation.user, device);
  await screen.findByText('Jonas');
});

/** Sends a message as the partner. Resolves once it has reached the device's cache. */
async function deliverMessage(text) {
  await conversation.sendMessage(conversation.partner, text);
  await waitForStorageWith(device, text);
}

it('follows the Chat notifications toggle', async () => {
  await openTab('Profile');

  await pressControl('switch', 'Chat notifications');
  await deliverMessage('While off');
  await pressControl('switch', 'Chat notifications');
  await deliverMessage('While on');

  expect(presentedBodies).toEqual(['While on']);
});

it('omits a message that was sent while the app was closed', async () => {
  await device.closeApp();
  await conversation.sendMessage(conversation.partner, 'While closed');
  device.startApp();
  await screen.findByRole('tab', { name: 'Chat, 1 unread' });

  await deliverMessage('While running');

  expect(presentedBodies).toEqual(['While running']);
});

it('opens its conversation from a cold start', async () => {
  await deliverMessage('Ready?');
  await device.closeApp();

  device.push.emitOpen(device.push.presented.get(`chat/${conversation.matchId}`));
  device.startApp();

  expect(await screen.findByLabelText('Jonas: Ready?')).toBeOnTheScreen();
});

describe('after it is tapped', () => {
  beforeEach(async () => {
    await deliverMessage('Ready?');
    device.push.emitOpen(device.push.presented.get(`chat/${conversation.matchId}`));
    await screen.findByText('Ready?');
  });

  it('is not repeated for the open conversation', async () => {
    await deliverMessage('Starting now');

    expect(presentedBodies).toEqual(['Ready?']);
  });

  it('is replaced by a screen reader announcement in the open conversation', async () => {
    await deliverMessage('Starting now');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Jonas Richter: Starting now',
    );
  });

  it('is presented again once the app is in the background', async () => {
    device.setAppState('background');

    await deliverMessage('Starting now');

    expect(presentedBodies).toEqual(['Ready?', 'Starting now']);
  });
});

it('is dismissed when the conversation is read on another device', async () => {
  const { user, matchId } = conversation;
  await deliverMessage('Ready?');
  expect(device.push.presented.size).toBe(1);

  await user.callFunction('markConversationRead', { matchId, sequenceNumber: 1 });

  await waitFor(() => expect(device.push.presented.size).toBe(0));
});
