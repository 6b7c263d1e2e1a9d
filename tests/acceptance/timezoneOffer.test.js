import { screen } from '@testing-library/react-native';
import { waitForServerDocument } from '../support/serverQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { pressButton } from '../support/userActions';

let user;

beforeEach(async () => {
  user = await createTestUser({ timezone: 'Pacific/Chatham' });
  await user.createList('Biology');
});

it('adopts the device timezone on Switch', async () => {
  await startSignedInApp(user);

  await pressButton('Switch');

  await waitForServerDocument(`users/${user.userId}`, {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
});

it('does not repeat a declined offer after a restart', async () => {
  const device = await startSignedInApp(user);
  await pressButton('No');

  await device.restartApp();
  await screen.findByText('Biology');

  expect(screen.queryByText(/Use it here too/)).not.toBeOnTheScreen();
});
