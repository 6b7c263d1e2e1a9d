import { screen } from '@testing-library/react-native';
import { interceptSnapshots } from '../support/callInterception';
import { findButton, findHeading } from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { openList, openTab, pressButton } from '../support/userActions';

/** Signs in with a failing listener on `getPath(userId)`. Resolves to the interception. */
async function startWithListenerError(getPath) {
  const user = await createTestUser();
  await user.createList('Biology');
  const device = createTestDevice(user.googleAccount);
  device.startApp();
  const interception = interceptSnapshots(device, getPath(user.userId), (_, { onError }) =>
    onError(new Error('resource-exhausted')),
  );
  await pressButton('Continue with Google');
  return interception;
}

it('loads the lists after a failed first download', async () => {
  const interception = await startWithListenerError(() => 'lists');
  await findHeading("Couldn't load your lists");

  await pressButton('Retry');
  interception.mockRestore();

  expect(await findButton(/^Biology,/)).toBeOnTheScreen();
});

it('shows an error in place of tasks that failed to download', async () => {
  await startWithListenerError(() => 'tasks');

  await openList('Biology');

  expect(await findHeading("Couldn't load your tasks")).toBeOnTheScreen();
  expect(screen.queryByText(/0 done/)).toBeNull();
});

it('shows an error in place of stats that failed to download', async () => {
  await startWithListenerError((userId) => `users/${userId}/dailyStats`);

  await openTab('Stats');

  expect(await findHeading("Couldn't load your stats")).toBeOnTheScreen();
});
