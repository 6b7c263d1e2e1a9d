import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp, getApp } from 'firebase/app';
import { createServices } from './createServices';

jest.mock('../config/appConfig', () => ({
  getAppConfig: () => ({ firebase: { apiKey: 'api-key', projectId: 'demo-services' } }),
}));
jest.mock('./googleSignIn', () => ({ requestGoogleIdToken: async () => null }));
jest.mock('./pushService', () => ({ createPushService: () => ({}) }));

let services;
let restoredAccount;

// With no stored user, the Firebase SDK starts without making a request.
beforeAll(async () => {
  services = createServices();
  restoredAccount = await new Promise(services.auth.subscribeToAccount);
});

afterAll(() => deleteApp(getApp()));

it.each([
  'auth',
  'backend',
  'DateTimePicker',
  'files',
  'network',
  'pickAvatar',
  'push',
  'setColorScheme',
  'storage',
])('provides %s', (name) => {
  expect(services[name]).toBeDefined();
});

it('initializes the configured Firebase project', () => {
  expect(getApp().options).toEqual({ apiKey: 'api-key', projectId: 'demo-services' });
});

it('starts signed out when AsyncStorage holds no user', () => {
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('firebase:authUser:api-key:[DEFAULT]');
  expect(restoredAccount).toBeNull();
});

it("reports a cancellation of Google's page", async () => {
  expect(await services.auth.signInWithGoogle()).toBe(false);
});
