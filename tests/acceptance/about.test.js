import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { startAppOnTab } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { pressButton } from '../support/userActions';

jest.mock('../../src/config/appConfig', () => ({
  getAppConfig: () => ({ version: '1.2.3', contactEmail: 'help@example.com' }),
}));

it("starts an email to the operator's address", async () => {
  await startAppOnTab(await createTestUser(), 'Profile');
  await pressButton('About');
  await screen.findByText('Version 1.2.3');

  await pressButton('Contact us');

  expect(Linking.openURL).toHaveBeenCalledWith('mailto:help@example.com');
});
