import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker from '@react-native-community/datetimepicker';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { Appearance } from 'react-native';
import { getAppConfig } from '../config/appConfig';
import { createAuthService } from './authService';
import { pickAvatar } from './avatarPicker';
import { createBackend } from './backend';
import { fileService } from './files';
import { requestGoogleIdToken } from './googleSignIn';
import { createNetworkService } from './network';
import { createPushService } from './pushService';

/** Returns the production value of App's `services` prop. */
export function createServices() {
  const app = initializeApp(getAppConfig().firebase);
  const auth = initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) });
  return {
    auth: createAuthService({ auth, requestGoogleIdToken }),
    backend: createBackend({ auth, firestore: getFirestore(app), functions: getFunctions(app) }),
    DateTimePicker,
    files: fileService,
    network: createNetworkService(),
    pickAvatar,
    push: createPushService({ storage: AsyncStorage }),
    setColorScheme: Appearance.setColorScheme,
    storage: AsyncStorage,
  };
}
