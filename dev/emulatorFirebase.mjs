import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, initializeFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { HOST, PORTS, PROJECT_ID } from './emulatorSettings.js';

/** Returns Firebase client instances that are connected to the emulators. */
export function connectToEmulators({ appName, persistence, firestoreSettings = {} }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = initializeFirestore(app, firestoreSettings);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${HOST}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore);
  connectFunctionsEmulator(functions, HOST, PORTS.functions);
  return { app, auth, firestore, functions };
}
