import { screen } from '@testing-library/react-native';
import { findBalance, findButton, findTask } from '../support/screenQueries';
import { setUpSyncScenario } from '../support/syncScenario';
import { addTask, openList, pressButton, toggleTask } from '../support/userActions';

const scenario = setUpSyncScenario();

beforeEach(() => scenario.disconnectDevice());

it('shows an added task with a pending mark', async () => {
  await addTask('Buy index cards');

  expect(await findButton('Edit Buy index cards, Pending')).toBeOnTheScreen();
});

it('syncs an added task on reconnecting', async () => {
  await addTask('Buy index cards');

  await scenario.reconnectDevice();

  expect(await scenario.readServerTitles()).toEqual(['Buy index cards', 'Read ch. 3']);
});

it("reconnects on resume without waiting for Firestore's backoff", () => {
  const resetConnection = jest
    .spyOn(scenario.device.services.backend, 'resetConnection')
    .mockResolvedValue();

  scenario.device.setAppState('active');

  expect(resetConnection).toHaveBeenCalled();
});

it('credits Blocks only after syncing', async () => {
  await pressButton('Star Read ch. 3');
  await toggleTask('Read ch. 3');
  expect(await findBalance(0)).toBeOnTheScreen();

  await scenario.reconnectDevice();

  expect(await findBalance(2)).toBeOnTheScreen();
});

it('starts signed in, with the queued edits applied to the cached lists', async () => {
  await toggleTask('Read ch. 3');

  await scenario.device.restartApp();
  await openList('Biology');

  expect(await findTask('Read ch. 3', { checked: true })).toBeOnTheScreen();
});

it('does not offer Profile setup when no profile is cached', async () => {
  const { device } = scenario;
  await device.closeApp();
  const keys = await device.storage.getAllKeys();
  await device.storage.multiRemove(keys.filter((key) => key.startsWith('cache/')));

  device.startApp();

  expect(await screen.findByText(/^Connect once to load your account/)).toBeOnTheScreen();
});
