import { screen, waitFor } from '@testing-library/react-native';
import { queryDocuments } from '../support/adminDatabase.mjs';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createGoogleAccount, createTestUser } from '../support/testUsers.mjs';
import { enterText, pressButton, pressControl } from '../support/userActions';

async function startSignIn(googleAccount) {
  createTestDevice(googleAccount).startApp();
  await pressButton('Continue with Google');
}

describe('sign-in', () => {
  it('leads a new account to profile setup', async () => {
    await startSignIn(createGoogleAccount());

    expect(await screen.findByRole('heading', { name: 'Set up your profile' })).toBeOnTheScreen();
  });

  it('reports a token that Firebase refuses', async () => {
    await startSignIn({ sub: undefined });

    expect(await screen.findByText('Sign-in failed, try again')).toBeOnTheScreen();
  });

  it('shows no error after a cancellation', async () => {
    await startSignIn(null);

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy(),
    );
    expect(screen.queryByText('Sign-in failed, try again')).toBeNull();
  });

  it('ignores a second press while it is busy', async () => {
    const device = createTestDevice(null);
    device.startApp();
    const signInWithGoogle = jest
      .spyOn(device.services.auth, 'signInWithGoogle')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Continue with Google');
    await pressButton('Continue with Google');

    expect(signInWithGoogle).toHaveBeenCalledTimes(1);
  });

  it('links to the Community rules', async () => {
    createTestDevice(null).startApp();

    await pressControl('link', /Community rules/);

    expect(await screen.findByText('Be kind')).toBeOnTheScreen();
  });

  it('persists across a restart', async () => {
    const device = await startSignedInApp(await createTestUser());

    await device.restartApp();

    expect(await screen.findByRole('heading', { name: 'To-Do' })).toBeOnTheScreen();
  });
});

describe('profile setup', () => {
  let googleAccount;

  beforeEach(() => {
    googleAccount = createGoogleAccount();
    return startSignIn(googleAccount);
  });

  it('leads to an empty To-Do tab with a balance of 0', async () => {
    await pressButton('Save');

    expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
    expect(screen.getByLabelText('Balance: 0 Blocks')).toBeOnTheScreen();
  });

  it('stores the entered fields', async () => {
    await enterText('Display name', '  Maya O. ');
    await pressButton('Coding');
    await pressButton(/^Timezone/);
    await enterText('Search city or country', 'são paulo');
    await pressControl('radio', /^Sao Paulo/);

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'To-Do' });
    expect(await queryDocuments('users', ['googleSub', '==', googleAccount.sub])).toMatchObject([
      { displayName: 'Maya O.', topics: ['coding'], timezone: 'America/Sao_Paulo' },
    ]);
  });

  it('names the minimum length of a display name', async () => {
    await enterText('Display name', 'M');

    await pressButton('Save');

    expect(await screen.findByText('Display name needs at least 2 characters')).toBeOnTheScreen();
  });

  it('refuses a fourth topic', async () => {
    for (const topic of ['Study', 'Work', 'Coding', 'Writing']) await pressButton(topic);

    expect(screen.getByText('Choose up to 3 topics')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Writing' })).not.toBeSelected();
  });

  it('keeps the input when the request fails', async () => {
    await enterText('Display name', 'Maya O.');
    setServiceReachable('functions', false);

    await pressButton('Save');

    expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Maya O.');
  });
});
