import { screen, waitFor } from '@testing-library/react-native';
import { readDocument } from '../support/adminDatabase.mjs';
import { findButton, findHeading } from '../support/screenQueries';
import { startAppOnTab } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, openTab, pressButton, pressControl } from '../support/userActions';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('daily goal', () => {
  it('changes the goal on the To-Do tab', async () => {
    await user.createList('Biology');
    await startAppOnTab(user, 'Profile');

    await pressButton('Increase daily goal');
    await openTab('To-Do');

    expect(await screen.findByLabelText('Daily goal: 0 of 4 done')).toBeOnTheScreen();
  });

  it.each([
    ['1', 'Decrease daily goal'],
    ['50', 'Increase daily goal'],
  ])('at a typed goal of %s disables "%s"', async (goalText, name) => {
    await startAppOnTab(user, 'Profile');
    await pressButton('Daily goal, 3');

    await enterText('Tasks a day', goalText);
    await pressButton('Save');

    expect(await findButton(name, { disabled: true })).toBeOnTheScreen();
  });

  it('saves a typed goal when its sheet is dismissed', async () => {
    await startAppOnTab(user, 'Profile');
    await pressButton('Daily goal, 3');
    await enterText('Tasks a day', '12');

    await pressButton('Dismiss');

    expect(await findButton('Daily goal, 12')).toBeOnTheScreen();
  });

  it('refuses a typed goal of 51', async () => {
    await startAppOnTab(user, 'Profile');
    await pressButton('Daily goal, 3');

    await enterText('Tasks a day', '51');
    await pressButton('Save');

    expect(await screen.findByText('Choose a goal from 1 to 50 tasks')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  async function startWithDarkAppearance() {
    const device = await startAppOnTab(user, 'Profile');
    await pressButton('Appearance, System');
    await pressControl('radio', 'Dark');
    return device;
  }

  it('keeps the dark theme after a restart', async () => {
    const device = await startWithDarkAppearance();

    await device.restartApp();

    expect(await findHeading('To-Do')).toHaveStyle({ color: '#F1F5F5' });
  });

  it('overrides the native color scheme', async () => {
    const device = await startWithDarkAppearance();

    expect(device.services.setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  });
});

it('cancels a search when matching visibility is turned off', async () => {
  await startAppOnTab(user, 'Profile');
  await user.callFunction('startSearch', { topic: 'other' });

  await pressControl('switch', 'Visible in matching');

  await waitFor(async () =>
    expect(await readDocument(`matchQueue/${user.userId}`)).toBeUndefined(),
  );
});
