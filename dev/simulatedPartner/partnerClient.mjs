import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getDoc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore/lite';
import { HOST, PORTS, PROJECT_ID } from '../emulatorSettings.js';
import { createHeadlessClient } from '../headlessClient.mjs';

// Firestore logs each denied write, and one is expected whenever a match ends.
setLogLevel('silent');

/** Creates an account with `profile`. Its Firestore requests are subject to the security rules. */
export async function createPartnerClient(profile) {
  const client = await createHeadlessClient({ sub: randomUUID(), name: profile.displayName });
  await client.callFunction('createProfile', profile);
  const firestore = getFirestore(initializeApp({ projectId: PROJECT_ID }, client.userId));
  connectFirestoreEmulator(firestore, HOST, PORTS.firestore, {
    mockUserToken: { sub: client.userId },
  });

  return {
    ...client,
    readMatch: async (matchId) => (await getDoc(doc(firestore, 'matches', matchId))).data(),
    sendMessage: (matchId, text) =>
      client.callFunction('sendMessage', { messageId: randomUUID(), matchId, text }),
    writeTimerEvent(matchId, fields) {
      const event = { ...fields, type: 'timer', at: serverTimestamp() };
      return setDoc(doc(firestore, 'matches', matchId, 'timer', client.userId), event);
    },
  };
}
