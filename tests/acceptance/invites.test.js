import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { queryDocuments, writeDocument } from '../support/adminDatabase.mjs';
import { findButton, findHeading } from '../support/screenQueries';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { enterText, openTab, pressButton } from '../support/userActions';

// Like the native module, this fake retains the latest URL until it is cleared.
jest.mock('expo-linking', () => {
  const listeners = new Set();
  let retainedUrl = null;
  return {
    createURL: (path, { scheme }) => `${scheme}://${path}`,
    getLinkingURL: () => retainedUrl,
    clearInitialURL() {
      retainedUrl = null;
    },
    addEventListener(type, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    openURL(url) {
      retainedUrl = url;
      listeners.forEach((listener) => listener({ url }));
    },
  };
});
jest.mock('../../src/config/appConfig', () => ({
  getAppConfig: () => ({ linkScheme: 'focusbuddydo' }),
}));

let user;
let friend;

beforeEach(async () => {
  [user, friend] = await Promise.all([
    createTestUser(),
    createTestUser({ displayName: 'Jonas Richter' }),
  ]);
});

async function createInviteCode(inviter) {
  return (await inviter.callFunction('createInvite', { topic: 'coding' })).inviteCode;
}

async function createInviteInApp() {
  await startSignedInApp(user);
  await openTab('Chat');
  await pressButton('Invite a friend');
  await pressButton('Create invite');
  await findHeading('Your invite is ready');
  const [invite] = await queryDocuments('invites', ['inviterId', '==', user.userId]);
  return invite.id;
}

async function enterCode(text) {
  await startSignedInApp(user);
  await openTab('Chat');
  await pressButton('Enter a code');
  await enterText('Invite code', text);
}

async function submitCode(text) {
  await enterCode(text);
  await pressButton('Accept invite');
}

describe('sending an invite', () => {
  it('shares the code as an app link', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const inviteCode = await createInviteInApp();

    await pressButton('Share invite');

    expect(shareSpy).toHaveBeenCalledWith({
      message: expect.stringContaining(`focusbuddydo://invite/${inviteCode}`),
    });
  });

  it('replaces the code once it has expired', async () => {
    const { backend } = (await startSignedInApp(user)).services;
    const { callFunction } = backend;
    jest.spyOn(backend, 'callFunction').mockImplementation(async (name, payload) => ({
      ...(await callFunction(name, payload)),
      expiresAt: Date.now() + 1000,
    }));
    await openTab('Chat');
    await pressButton('Invite a friend');

    await pressButton('Create invite');

    expect(await findHeading('Your invite has expired')).toBeOnTheScreen();
  });

  it('offers the conversation once the friend has joined', async () => {
    await friend.callFunction('acceptInvite', { inviteCode: await createInviteInApp() });

    await pressButton('Say hello');

    expect(await findHeading('Jonas Richter')).toBeOnTheScreen();
  });

  it('announces a friend who joins after the inviter has left the screen', async () => {
    const inviteCode = await createInviteInApp();
    await pressButton('Back');

    await friend.callFunction('acceptInvite', { inviteCode });

    expect(await screen.findByText('Jonas accepted your invite')).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  it('opens the conversation for a pasted message', async () => {
    await submitCode(`Be my FocusBuddy! focusbuddydo://invite/${await createInviteCode(friend)}`);

    expect(await findHeading('Jonas Richter')).toBeOnTheScreen();
  });

  it('submits on the return key', async () => {
    await enterCode(await createInviteCode(friend));

    fireEvent(await screen.findByDisplayValue(/\w+/), 'submitEditing');

    expect(await findHeading('Jonas Richter')).toBeOnTheScreen();
  });

  async function createCodeWithFields(fields) {
    const inviteCode = await createInviteCode(friend);
    await writeDocument(`invites/${inviteCode}`, fields);
    return inviteCode;
  }

  async function createPartnerCode() {
    await matchUsers(friend, user);
    return createInviteCode(friend);
  }

  it.each([
    ['a malformed', () => 'ABC', /^A code has 8 letters and digits/],
    ['an unknown', () => 'abcd 2345', /^We couldn't find that code/],
    ['an own', () => createInviteCode(user), /^That's your own code/],
    ['a used', () => createCodeWithFields({ matchId: 'other' }), /has already been used/],
    ['an expired', () => createCodeWithFields({ expiresAt: 0 }), /^That code has expired/],
    ["a current partner's", createPartnerCode, /^You two are already buddies/],
  ])('explains the refusal of %s code', async (description, createCode, expectedMessage) => {
    await submitCode(await createCode());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('opening a link', () => {
  it('asks for confirmation while the app is running', async () => {
    await startSignedInApp(user);

    openURL('focusbuddydo://invite/ABCD2345');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD-2345');
  });

  it('creates the match after a cold start', async () => {
    const device = await startSignedInApp(user);
    await device.closeApp();

    openURL(`focusbuddydo://invite/${await createInviteCode(friend)}`);
    device.startApp();
    await pressButton('Accept invite');

    expect(await findHeading('Jonas Richter')).toBeOnTheScreen();
  });

  it('asks for confirmation after sign-in', async () => {
    createTestDevice(user.googleAccount).startApp();
    await findButton('Continue with Google');

    openURL('focusbuddydo://invite/ABCD2345');
    await pressButton('Continue with Google');

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD-2345');
  });
});
