import { randomUUID } from 'node:crypto';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { getQueuePrefix, readValues } from '../../src/sync/storageFormat';
import { openSyncEngine } from '../../src/sync/syncEngine';
import { createMemoryStorage } from '../support/memoryStorage';
import { createRecordingObserver } from '../support/recordingObserver';
import { createSimulatedBackend } from './simulatedBackend';

export const SYNCED_COLLECTIONS = ['users', 'lists', 'tasks'];

/** The real sync engine over a clock, a storage and a network that a history controls. */
export class SimulatedDevice {
  deviceId = randomUUID();
  storage = createMemoryStorage();
  diskState = 'free';
  remainingWriteCount = Infinity;
  savedEdits = [];
  announcedIds = [];
  discardedEdits = [];
  #lastMutationId;

  constructor({ server, user, clockOffsetMs, onResponseDelayed }) {
    this.user = user;
    this.clockOffsetMs = clockOffsetMs;
    this.clock = { now: () => server.clock.now() + this.clockOffsetMs };
    this.backend = createSimulatedBackend({ server, user, onResponseDelayed });
    this.storage.acceptsWrite = (keys) => this.#acceptsWrite(keys);
  }

  #acceptsWrite(keys) {
    this.remainingWriteCount -= 1;
    if (this.remainingWriteCount < 0 || this.diskState === 'full') return false;
    return this.diskState === 'free' || keys.every((key) => key.startsWith('queue/'));
  }

  #createMutationId() {
    this.#lastMutationId = randomUUID();
    return this.#lastMutationId;
  }

  async startProcess() {
    const { userId } = this.user;
    this.remainingWriteCount = Infinity;
    this.undoableTaskId = null;
    this.observer = createRecordingObserver();
    this.observer.onEditsSuperseded = (results) => {
      this.announcedIds.push(...results.map(({ id }) => id));
    };
    this.engine = await openSyncEngine({
      account: { userId, googleSub: `google-${userId}` },
      deviceId: this.deviceId,
      storage: this.storage,
      backend: this.backend,
      clock: this.clock,
      createId: () => this.#createMutationId(),
      observer: this.observer,
    });
    SYNCED_COLLECTIONS.forEach(this.engine.syncCollection);
    this.engine.startSending();
  }

  /** Loses whatever has not been stored. */
  async terminateProcess() {
    this.remainingWriteCount = 0;
    await this.engine.closeEngine();
  }

  async restartProcess() {
    await this.terminateProcess();
    await this.startProcess();
  }

  async enqueueEdit(edit) {
    const isStored = await this.engine.enqueueEdits([{ fields: {}, ...edit }]);
    if (isStored) this.savedEdits.push({ fields: {}, ...edit, id: this.#lastMutationId });
  }

  /** Sends the queue and receives snapshots as far as `network` allows, then disconnects. */
  async synchronize(network) {
    await flushMicrotasks();
    this.backend.network = network;
    await this.engine.retryFailures();
    this.backend.network = 'offline';
    if (network !== 'offline' && network !== 'noListeners') this.backend.deliverSnapshots();
    await flushMicrotasks();
  }

  async readQueuedIds() {
    const values = await readValues(this.storage, getQueuePrefix(this.user.userId));
    return values.map(({ data }) => data.mutation.id);
  }
}
