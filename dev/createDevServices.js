import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';
import { createAuthService } from '../src/services/authService';
import { pickAvatar } from '../src/services/avatarPicker';
import { createBackend } from '../src/services/backend';
import { chooseTestAccount } from './AccountChooser';
import { connectToEmulators } from './emulatorFirebase.mjs';
import { authPersistence, platformServices } from './platformAdapters';
import { createPushFake } from './push-fake';

/** Returns App's `services` prop, with the emulators and an account chooser in place of Google. */
export function createDevServices() {
  const firebase = connectToEmulators({ persistence: authPersistence });
  // Global, so that the developer console and the browser tests can control them.
  globalThis.pushFake = createPushFake();
  globalThis.isPhotoAccessDenied = false;
  return {
    auth: createAuthService({ auth: firebase.auth, requestGoogleIdToken: chooseTestAccount }),
    backend: createBackend(firebase),
    push: globalThis.pushFake,
    pickAvatar: async () => (globalThis.isPhotoAccessDenied ? { status: 'denied' } : pickAvatar()),
    // react-native-web has no setColorScheme.
    setColorScheme: (colorScheme) => Appearance.setColorScheme?.(colorScheme),
    storage: AsyncStorage,
    ...platformServices,
  };
}
