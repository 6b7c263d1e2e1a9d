import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../support/settingsActions';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { readSessions, startPastSession } from '../support/timerFixtures.mjs';
import { pressButton } from '../support/userActions';

let user;
let device;

beforeEach(async () => {
  user = await createTestUser();
  const list = await user.createList('Biology');
  const task = await user.createTask({ listId: list.id, title: 'Read ch. 3' });
  await startPastSession(user, { taskId: task.id, elapsedSec: 60 });
  device = await startSignedInApp(user);
  await screen.findByRole('button', { name: 'Open Focus, Read ch. 3' });
});

function waitForAccountRemoval() {
  return waitFor(() => expect(device.storage.items.has('account')).toBe(false));
}

it('stops the running timer on sign-out', async () => {
  await signOut();
  await waitForAccountRemoval();

  await waitFor(async () => expect(await readSessions(user)).toMatchObject([{ state: 'stopped' }]));
});

it('sends the stop of an offline sign-out at the next sign-in', async () => {
  device.setOnline(false);
  await signOut();
  await waitForAccountRemoval();

  device.setOnline(true);
  await pressButton('Continue with Google');

  await waitFor(async () => expect(await readSessions(user)).toMatchObject([{ state: 'stopped' }]));
});
