import { screen } from '@testing-library/react-native';
import { queryDocuments } from '../support/adminDatabase.mjs';
import { findHeading } from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createGoogleAccount } from '../support/testUsers.mjs';
import { enterText, pressButton, pressControl } from '../support/userActions';

let googleAccount;

beforeEach(() => {
  googleAccount = createGoogleAccount();
  createTestDevice(googleAccount).startApp();
  return pressButton('Continue with Google');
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

  await findHeading('To-Do');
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
