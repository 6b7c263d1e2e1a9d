import { uuidSchema } from '@focus-buddy-do/functions/domain/ids';
import { createId } from '../services/ids';
import { getCachePrefix, getQueuePrefix, removeValues } from '../sync/storageFormat';
import { openSyncEngine } from '../sync/syncEngine';
import { describeSupersededEdits } from '../utils/describeEdits';
import { showToast } from '../utils/toasts';
import { applyDocumentChanges, useDocumentStore } from './documentStore';
import { announceRewardLimit } from './rewardLimit';
import { getServices, getSyncEngine, setSyncEngine } from './runtime';
import { useSyncStatusStore } from './syncStatusStore';
import { applyTaskDocumentChanges, resetTaskStore } from './taskStore';

const DEVICE_ID_KEY = 'deviceId';

// The other collections start syncing when a screen first needs them.
const STARTUP_COLLECTIONS = ['users', 'lists', 'tasks', 'dailyStats', 'timeSessions', 'matches'];

const observer = {
  onStatusChange: useSyncStatusStore.setState,
  onEditsSuperseded: (results) => showToast(describeSupersededEdits(results)),
  onDocumentsChange(collection, changes) {
    if (collection === 'tasks') {
      announceRewardLimit(changes);
      applyTaskDocumentChanges(changes);
    } else {
      applyDocumentChanges(collection, changes);
    }
  },
};

async function loadDeviceId(storage) {
  const storedDeviceId = await storage.getItem(DEVICE_ID_KEY);
  // The server refuses every request that has a corrupt deviceId.
  if (uuidSchema.isValidSync(storedDeviceId)) return storedDeviceId;
  const deviceId = createId();
  await storage.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}

/** Fills the stores from the device's cache and queue, without using the network. */
export async function openAccountData(account) {
  const { storage, backend } = getServices();
  const deviceId = await loadDeviceId(storage);
  const clock = { now: () => Date.now() };
  setSyncEngine(
    await openSyncEngine({ account, deviceId, storage, backend, clock, createId, observer }),
  );
}

export function connectAccountData() {
  const engine = getSyncEngine();
  STARTUP_COLLECTIONS.forEach(engine.syncCollection);
  engine.startSending();
  engine.synchronizeClock();
}

/** Reconnects and retries every failed operation without waiting for its backoff. */
export async function reconnectAccountData() {
  await getServices().backend.resetConnection();
  await getSyncEngine()?.retryFailures();
}

export async function closeAccountData() {
  await getSyncEngine()?.closeEngine();
  resetTaskStore();
  useDocumentStore.setState(useDocumentStore.getInitialState());
  useSyncStatusStore.setState(useSyncStatusStore.getInitialState());
}

export function removeStoredCache(userId, keptLocalValueKeys = []) {
  const keptNames = keptLocalValueKeys.map((key) => `localValues/${key}`);
  return removeValues(getServices().storage, getCachePrefix(userId), keptNames);
}

export function removeStoredQueue(userId) {
  return removeValues(getServices().storage, getQueuePrefix(userId));
}
