// Reads and writes the app's emulator database with the security rules bypassed.
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  where,
  writeBatch,
} from 'firebase/firestore/lite';
import { HOST, PORTS, PROJECT_ID } from '../../dev/emulatorSettings.js';

const database = getFirestore(initializeApp({ projectId: PROJECT_ID }, 'adminDatabase'));
connectFirestoreEmulator(database, HOST, PORTS.firestore, { mockUserToken: 'owner' });

export async function readDocument(path) {
  return (await getDoc(doc(database, path))).data();
}

/** Each filter is `[field, operator, value]`. */
export async function queryDocuments(path, ...filters) {
  const constraints = filters.map((filter) => where(...filter));
  const snapshot = await getDocs(query(collection(database, path), ...constraints));
  return snapshot.docs.map((document) => document.data());
}

/** Creates the document or merges `fields` into it. */
export function writeDocument(path, fields) {
  return setDoc(doc(database, path), fields, { merge: true });
}

/** Like writeDocument, for `[path, fields]` entries in one commit. */
export function writeDocuments(entries) {
  const batch = writeBatch(database);
  for (const [path, fields] of entries) batch.set(doc(database, path), fields, { merge: true });
  return batch.commit();
}
