import { screen, waitFor } from '@testing-library/react-native';
import { waitForScheduledTitles } from '../support/deviceQueries';
import { createTestDevice, startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, openTab, pressButton, pressControl } from '../support/userActions';

let user;
let device;

beforeEach(async () => {
  user = await createTestUser();
  device = createTestDevice(user.googleAccount);
});

const findToggle = (name, checked) => screen.findByRole('switch', { name, checked });

it('is requested only after the first list is created', async () => {
  await startSignedInApp(user, device);
  await screen.findByText('No lists yet — create your first');
  await pressButton('New list');
  await enterText('List name', 'Home');
  expect(device.push.requests).toEqual([]);

  await pressButton('Create list');

  await waitFor(() => expect(device.push.requests).toEqual(['requestPermission']));
});

it('is requested by a toggle before there is a list', async () => {
  await startSignedInApp(user, device);
  await openTab('Profile');

  await pressControl('switch', 'Reminders');

  expect(await findToggle('Reminders', true)).toBeOnTheScreen();
});

describe('when denied', () => {
  beforeEach(async () => {
    const list = await user.createList('Home');
    await user.createTask({ listId: list.id, title: 'Pay rent', dueDate: '2099-01-15' });
    device.push.promptResult = 'denied';
    await startSignedInApp(user, device);
    await openTab('Profile');
    await pressButton('Enable in system settings');
  });

  it('shows both toggles off beside a link to the system settings', async () => {
    expect(await findToggle('Reminders', false)).toBeOnTheScreen();
    expect(await findToggle('Chat notifications', false)).toBeOnTheScreen();
    expect(device.push.requests).toEqual(['requestPermission', 'openSettings']);
  });

  it('is read again on return from the system settings', async () => {
    device.push.permission = 'granted';

    device.setAppState('active');

    await waitForScheduledTitles(device, ['Pay rent']);
    expect(screen.queryByText('Enable in system settings')).not.toBeOnTheScreen();
  });
});
