// The injected services and the signed-in account's sync engine, for use by stores and hooks.
let currentServices;
let currentSyncEngine = null;

export function setServices(services) {
  currentServices = services;
}

export function getServices() {
  return currentServices;
}

export function setSyncEngine(syncEngine) {
  currentSyncEngine = syncEngine;
}

/** After sign-out this is the closed engine, which ignores edits and late responses. */
export function getSyncEngine() {
  return currentSyncEngine;
}

export function callFunction(name, payload = {}) {
  return currentSyncEngine.callFunction(name, payload);
}

/** Returns the estimated server time in epoch milliseconds. */
export function getServerTime() {
  return currentSyncEngine.getServerTime();
}

/** Caches documents from a callable's response, so that screens need not wait for a listener. */
export function cacheDocuments(collection, changedDocuments) {
  currentSyncEngine.updateCache(collection, { changedDocuments });
}

/** Displays and queues one mutation. Resolves to whether it is stored on the device. */
export function enqueueEdit(type, targetId, fields = {}) {
  return currentSyncEngine.enqueueEdits([{ type, targetId, fields }]);
}
