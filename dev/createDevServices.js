import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAuthService } from '../src/services/authService';
import { createBackend } from '../src/services/backend';
import { chooseTestAccount } from './AccountChooser';
import { connectToEmulators } from './emulatorFirebase.mjs';
import { authPersistence, platformServices } from './platformParts';

/** Returns App's `services` prop, with the emulators and an account chooser in place of Google. */
export function createDevServices() {
  const firebase = connectToEmulators({ persistence: authPersistence });
  return {
    auth: createAuthService({ auth: firebase.auth, requestGoogleIdToken: chooseTestAccount }),
    backend: createBackend(firebase),
    storage: AsyncStorage,
    ...platformServices,
  };
}
