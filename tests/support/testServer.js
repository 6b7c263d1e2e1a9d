import { randomUUID } from 'node:crypto';
import { createUserDocument } from '@focus-buddy-do/functions/domain/profiles';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFakeClock } from './fakeClock';

const INITIAL_TIME = '2027-01-12T12:00:00Z';
export const INITIAL_TIME_MS = Date.parse(INITIAL_TIME);

/**
 * Returns the dependencies for calling handlers directly, with a fake clock. Each server has its
 * own emulator project, so it starts empty and is isolated from tests that run in parallel.
 */
export function createTestServer() {
  const projectId = `demo-${randomUUID()}`;
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  const context = { db, auth: getAuth(app), clock: createFakeClock(INITIAL_TIME) };

  /** Stores a user with the given field overrides and returns that user's handler context. */
  async function createUser(fields) {
    const userId = randomUUID();
    const googleSub = `google-${userId}`;
    const user = createUserDocument({
      id: userId,
      googleSub,
      fields: { displayName: 'Test User', timezone: 'UTC', topics: ['study'], ...fields },
      createdAt: context.clock.now(),
    });
    await db.doc(`users/${userId}`).set(user);
    const token = { firebase: { identities: { 'google.com': [googleSub] } } };
    return { ...context, userId, token };
  }

  async function readDocument(path) {
    return (await db.doc(path).get()).data();
  }

  async function readCollection(path) {
    return (await db.collection(path).get()).docs.map((snapshot) => snapshot.data());
  }

  async function closeConnections() {
    await db.terminate();
    await deleteApp(app);
  }

  return { ...context, createUser, readDocument, readCollection, closeConnections };
}

/** Registers Jest hooks that give each test a new server, exposed through the returned object. */
export function setUpTestServer() {
  const server = {};
  beforeEach(() => {
    Object.assign(server, createTestServer());
  });
  afterEach(() => server.closeConnections());
  return server;
}
