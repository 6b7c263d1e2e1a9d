import { screen } from '@testing-library/react-native';
import { startAppInList } from '../support/listScenario';
import { findBalance } from '../support/screenQueries';
import { openTab, pressButton, toggleTask } from '../support/userActions';

let user;
let device;
let tasks;

beforeEach(async () => {
  ({ user, device, tasks } = await startAppInList({ title: 'Read' }, { title: 'Write' }));
});

const findDailyGoal = (doneCount) => screen.findByLabelText(`Daily goal: ${doneCount} of 3 done`);

async function toggleTaskOffline() {
  device.setOnline(false);
  await toggleTask('Read');
  await pressButton('Back');
}

it('counts an offline completion toward the daily goal', async () => {
  await toggleTaskOffline();

  expect(await findDailyGoal(1)).toBeOnTheScreen();
});

it('shows an offline completion in Stats without its reward', async () => {
  await toggleTaskOffline();

  await openTab('Stats');

  expect(await screen.findByLabelText('Done today: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current balance: 0')).toBeOnTheScreen();
});

it('still counts an offline completion after a restart', async () => {
  await toggleTaskOffline();

  await device.restartApp();

  expect(await findDailyGoal(1)).toBeOnTheScreen();
});

it('subtracts a synced completion that is reopened offline', async () => {
  await toggleTask('Read');
  await findBalance(1);

  await toggleTaskOffline();

  expect(await findDailyGoal(0)).toBeOnTheScreen();
});

it("adopts the server's count after syncing", async () => {
  await toggleTaskOffline();
  await user.applyMutation('updateTask', tasks[1].id, { done: true });

  device.setOnline(true);

  expect(await findDailyGoal(2)).toBeOnTheScreen();
});
