import { cleanupAsync, render } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { AppState, View } from 'react-native';
import { App } from '../../App';
import { connectToEmulators } from '../../dev/emulatorFirebase.mjs';
import { createPushFake } from '../../dev/push-fake';
import { createFakeIdToken } from '../../dev/testAccounts.mjs';
import { createAuthService } from '../../src/services/authService';
import { pickAvatar } from '../../src/services/avatarPicker';
import { createBackend } from '../../src/services/backend';
import { createMemoryStorage } from './memoryStorage';
import { findHeading } from './screenQueries';
import { releaseListeners, setServiceReachable } from './testNetwork';
import { openTab, pressButton } from './userActions';

// Firestore logs every connection failure, and tests cause them on purpose.
setLogLevel('silent');

const FakeDateTimePicker = (props) => <View testID="date-time-picker" {...props} />;

const appStateListeners = new Set();
AppState.addEventListener = function addAppStateListener(eventName, listener) {
  if (eventName === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

/** `appState` is `active` or `background`. */
function setAppState(appState) {
  AppState.currentState = appState;
  appStateListeners.forEach((listener) => listener(appState));
}

let activeDevice = null;
afterEach(() => activeDevice?.closeApp());

/**
 * Returns a phone that runs the whole app against the emulators. Its storage outlives restarts.
 * `device.googleAccount` is what Google's page returns; null cancels the sign-in.
 */
export function createTestDevice(googleAccount) {
  const networkListeners = new Set();
  const networkChanges = [];
  const device = {
    googleAccount,
    storage: createMemoryStorage(),
    push: createPushFake(),
    services: null,
    startApp,
    closeApp,
    restartApp,
    setOnline,
    setAppState,
  };
  let firebase = null;
  let isOnline = true;

  function createServices() {
    const requestGoogleIdToken = async () =>
      device.googleAccount && createFakeIdToken(device.googleAccount);
    return {
      auth: createAuthService({ auth: firebase.auth, requestGoogleIdToken }),
      backend: createBackend(firebase),
      storage: device.storage,
      push: device.push,
      pickAvatar,
      setColorScheme: jest.fn(),
      DateTimePicker: FakeDateTimePicker,
      network: {
        subscribeToChanges(listener) {
          networkListeners.add(listener);
          return () => networkListeners.delete(listener);
        },
      },
    };
  }

  function setServicesReachable(isReachable) {
    setServiceReachable('firestore', isReachable);
    setServiceReachable('functions', isReachable);
  }

  function setOnline(newIsOnline) {
    isOnline = newIsOnline;
    setServicesReachable(isOnline);
    networkListeners.forEach((listener) => networkChanges.push(listener()));
  }

  function startApp() {
    activeDevice = device;
    AppState.currentState = 'active';
    setServicesReachable(isOnline);
    firebase = connectToEmulators({
      persistence: getReactNativePersistence(device.storage),
      firestoreSettings: { useFetchStreams: true },
    });
    device.services = createServices();
    render(<App services={device.services} />);
  }

  async function closeApp() {
    activeDevice = null;
    await cleanupAsync();
    await Promise.all(networkChanges);
    await deleteApp(firebase.app);
    setServicesReachable(false);
    await releaseListeners();
  }

  async function restartApp() {
    await closeApp();
    startApp();
  }

  return device;
}

/** Starts the app on a new device and signs `testUser` in. Resolves on the To-Do tab. */
export async function startSignedInApp(
  testUser,
  device = createTestDevice(testUser.googleAccount),
) {
  device.startApp();
  await pressButton('Continue with Google');
  await findHeading('To-Do');
  return device;
}

/** Like startSignedInApp, but resolves on the tab `tabTitle`. */
export async function startAppOnTab(testUser, tabTitle) {
  const device = await startSignedInApp(testUser);
  await openTab(tabTitle);
  return device;
}
