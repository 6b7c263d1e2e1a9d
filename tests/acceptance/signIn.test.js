import { screen, waitFor } from '@testing-library/react-native';
import { findHeading } from '../support/screenQueries';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { createGoogleAccount, createTestUser } from '../support/testUsers.mjs';
import { pressButton, pressControl } from '../support/userActions';

async function startSignIn(googleAccount) {
  createTestDevice(googleAccount).startApp();
  await pressButton('Continue with Google');
}

it('leads a new account to profile setup', async () => {
  await startSignIn(createGoogleAccount());

  expect(await findHeading('Set up your profile')).toBeOnTheScreen();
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

  expect(await findHeading('To-Do')).toBeOnTheScreen();
});
