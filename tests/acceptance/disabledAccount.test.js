import { screen } from '@testing-library/react-native';
import { readDocument, writeDocument } from '../support/adminDatabase.mjs';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { pressButton } from '../support/userActions';

jest.mock('../../src/config/appConfig', () => ({
  getAppConfig: () => ({ contactEmail: 'help@example.com' }),
}));

const DISABLED_NOTICE = 'This account was disabled for breaking the Community rules.';

it('signs a disabled account out with an explanation', async () => {
  const user = await createTestUser();
  await startSignedInApp(user);
  const { revision } = await readDocument(`users/${user.userId}`);

  await writeDocument(`users/${user.userId}`, { disabledAt: Date.now(), revision: revision + 1 });

  expect(await screen.findByText(DISABLED_NOTICE)).toBeOnTheScreen();
});

it('explains why a disabled account cannot sign in', async () => {
  const device = createTestDevice(null);
  device.startApp();
  device.services.auth.signInWithGoogle = () => Promise.reject({ code: 'auth/user-disabled' });

  await pressButton('Continue with Google');

  expect(await screen.findByText(DISABLED_NOTICE)).toBeOnTheScreen();
});
