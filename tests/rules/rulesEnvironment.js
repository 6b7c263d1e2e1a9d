import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

/** Each signed-in role's uid is its name. */
export const SIGNED_IN_ROLES = ['owner', 'partner', 'formerPartner', 'stranger'];

export const TIMER_EVENT = {
  type: 'timer',
  taskTitle: 'Read ch. 3',
  state: 'running',
  elapsedSec: 5,
  at: serverTimestamp(),
};

const MATCHES_BY_PATH = {
  'matches/active': { memberIds: ['owner', 'partner'], state: 'active' },
  'matches/pending': { memberIds: ['owner', 'partner'], state: 'pending' },
  'matches/ended': { memberIds: ['owner', 'formerPartner'], state: 'ended' },
};

/** Registers Jest hooks that load firestore.rules into a new project, with one match per state. */
export function setUpRulesEnvironment() {
  let environment;
  const clientsByRole = new Map();

  /** Stores `data` at `documentPath` with the rules disabled. Null deletes the document. */
  function seedDocument(documentPath, data) {
    return environment.withSecurityRulesDisabled((context) => {
      const reference = context.firestore().doc(documentPath);
      return data === null ? reference.delete() : reference.set(data);
    });
  }

  /** Returns whether the rules allow `operation(db)` for `role`. Any other failure is thrown. */
  async function isAllowed(role, operation) {
    try {
      await operation(clientsByRole.get(role));
      return true;
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      return false;
    }
  }

  /** Tries `operation` as every role. `resetState` runs first and after each allowed attempt. */
  async function listAllowedRoles(operation, resetState) {
    const allowedRoles = [];
    await resetState?.();
    for (const role of clientsByRole.keys()) {
      if (await isAllowed(role, operation)) {
        allowedRoles.push(role);
        await resetState?.();
      }
    }
    return allowedRoles;
  }

  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    const rules = readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: { rules },
    });
    for (const role of SIGNED_IN_ROLES) {
      clientsByRole.set(role, environment.authenticatedContext(role).firestore());
    }
    clientsByRole.set('signedOut', environment.unauthenticatedContext().firestore());
    await Promise.all(Object.entries(MATCHES_BY_PATH).map((entry) => seedDocument(...entry)));
  });

  afterAll(() => environment.cleanup());

  return { seedDocument, isAllowed, listAllowedRoles };
}
